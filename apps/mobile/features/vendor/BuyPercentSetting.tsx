import { getMe, settingsSchema, updateMe } from '@tcscan/contracts/account';
import { PercentIcon } from 'phosphor-react-native/src/icons/Percent';
import { useState, type ReactElement } from 'react';
import { FormNumberField, Row, Text, useZodForm } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { setUser, useUser } from '@/lib/session/session';
import { FormSheet } from './parts';

const formSchema = settingsSchema.pick({ defaultBuyPct: true });

function BuyPercentSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useZodForm(formSchema, { defaultBuyPct: useUser().defaultBuyPct });
  const update = useApiMutation(updateMe, {
    invalidates: [getMe],
    onSuccess: setUser,
    quiet: true,
  });
  return (
    <FormSheet
      title="Default buy %"
      action="Save"
      form={form}
      save={(body) => update.mutateAsync({ body })}
      onClose={onClose}
    >
      <FormNumberField
        control={form.control}
        name="defaultBuyPct"
        label="Buy %"
        hint="The share of market value that you offer. Existing lots keep their own."
        autoFocus
      />
    </FormSheet>
  );
}

export function BuyPercentSetting(): ReactElement {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row
        icon={PercentIcon}
        title="Default buy %"
        detail="For new lots and buys, on Pro"
        right={<Text variant="price">{useUser().defaultBuyPct}%</Text>}
        onPress={() => setEditing(true)}
      />
      {editing && <BuyPercentSheet onClose={() => setEditing(false)} />}
    </>
  );
}
