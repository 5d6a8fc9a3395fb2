import { getMe, settingsSchema, updateMe } from '@tcscan/contracts/account';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useState, type ReactElement } from 'react';
import { Button, FormError, FormField, Row, Sheet, useZodForm } from '@/components/ui';
import { COMMUNITY_READS } from '@/features/community/reads';
import { useApiMutation } from '@/lib/api';
import { setUser, useUser } from '@/lib/session/session';

const nameSchema = settingsSchema.pick({ displayName: true });

function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useZodForm(nameSchema, { displayName: useUser().displayName });
  const update = useApiMutation(updateMe, {
    quiet: true,
    invalidates: [getMe, ...COMMUNITY_READS],
    onSuccess: setUser,
  });
  const save = form.submit((body) => update.mutateAsync({ body }).then(onClose));
  return (
    <Sheet open onClose={onClose} dirty={form.formState.isDirty} title="Your name in the community">
      <FormField
        control={form.control}
        name="displayName"
        label="Display name"
        hint="Others see this, and never your e-mail address."
        onSubmitEditing={save}
      />
      <FormError control={form.control} />
      <Button label="Save" loading={update.isPending} onPress={save} />
    </Sheet>
  );
}

export function DisplayNameRow(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon={UserIcon}
        title="Display name"
        detail={useUser().displayName}
        onPress={() => setOpen(true)}
      />
      {open && <DisplayNameSheet onClose={() => setOpen(false)} />}
    </>
  );
}
