import { DELETE_WORD, deleteAccount } from '@tcscan/contracts/account';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { Button, FormError, FormField, Row, Sheet, Text, useZodForm } from '@/components/ui';
import { ExportButton } from '@/features/collection/files/ExportButton';
import { api } from '@/lib/api';
import { endSession } from '@/lib/session/session';

function DeleteAccountForm(): ReactElement {
  const form = useZodForm(deleteAccount.body, { confirmation: '' });
  const confirm = form.submit(async (body) => {
    await api(deleteAccount, { body });
    await endSession('deleted');
  });
  return (
    <>
      <Text>
        This signs you out on every device and erases your collection, scans, grades, photos,
        tickets, posts and vendor records. It cannot be undone.
      </Text>
      <ExportButton />
      <FormField
        control={form.control}
        name="confirmation"
        label={`Type ${DELETE_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={confirm}
      />
      <FormError control={form.control} />
      <Button
        variant="danger"
        label="Delete for good"
        loading={form.formState.isSubmitting}
        onPress={confirm}
      />
    </>
  );
}

export function DeleteAccountRow(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row icon={TrashIcon} title="Delete account" onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title="Delete your account?">
        <DeleteAccountForm />
      </Sheet>
    </>
  );
}
