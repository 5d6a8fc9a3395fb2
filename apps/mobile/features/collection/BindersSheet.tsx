import { binderFormSchema, type Binder } from '@tcscan/contracts/binders';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  confirm,
  FormField,
  IconButton,
  Row,
  Sheet,
  Text,
  useZodForm,
} from '@/components/ui';
import { useBinders } from './useCollection';
import { addBinder, removeBinder, saveBinderName } from './edits';

async function confirmRemoval(binder: Binder): Promise<void> {
  const agreed = await confirm({
    title: `Delete the binder ${binder.name}?`,
    message: 'Its cards stay in your collection.',
    action: 'Delete binder',
    destructive: true,
  });
  if (agreed) removeBinder(binder);
}

function NameSheet({ binder, onClose }: { binder?: Binder; onClose: () => void }): ReactElement {
  const form = useZodForm(binderFormSchema, { name: binder?.name ?? '' });
  const save = form.submit(({ name }) => {
    onClose();
    if (binder) saveBinderName(binder, name);
    else addBinder(name);
  });
  return (
    <Sheet
      open
      onClose={onClose}
      title={binder ? 'Rename binder' : 'New binder'}
      dirty={form.formState.isDirty}
      footer={<Button label="Save" onPress={save} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Binder name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </Sheet>
  );
}

export function BindersSheet(sheet: { open: boolean; onClose: () => void }): ReactElement {
  const binders = useBinders();
  const [naming, setNaming] = useState<{ binder?: Binder } | null>(null);
  return (
    <Sheet
      {...sheet}
      title="Binders"
      footer={<Button label="New binder" icon={PlusIcon} onPress={() => setNaming({})} />}
    >
      <View>
        {binders.length === 0 && (
          <Text tone="soft">Create a binder, then choose it when you add or edit a card.</Text>
        )}
        {binders.map((binder) => (
          <Row
            key={binder.id}
            title={binder.name}
            right={
              <View className="flex-row">
                <IconButton
                  icon={PencilSimpleIcon}
                  label={`Rename ${binder.name}`}
                  onPress={() => setNaming({ binder })}
                />
                <IconButton
                  icon={TrashIcon}
                  label={`Delete ${binder.name}`}
                  onPress={() => confirmRemoval(binder)}
                />
              </View>
            }
          />
        ))}
        {naming && <NameSheet {...naming} onClose={() => setNaming(null)} />}
      </View>
    </Sheet>
  );
}
