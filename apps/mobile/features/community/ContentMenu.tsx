import { blockUser, deleteComment, deletePost, type Content } from '@tcscan/contracts/community';
import { createReport, type ReportTarget } from '@tcscan/contracts/reports';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  confirm,
  FormError,
  FormField,
  Row,
  Sheet,
  showToast,
  useZodForm,
} from '@/components/ui';
import { invalidate, useApiMutation } from '@/lib/api';
import { useUser } from '@/lib/session/session';
import { COMMUNITY_READS, forgetContent } from './reads';

export interface MenuSubject {
  kind: 'post' | 'comment';
  content: Content;
}

interface ContentMenuProps extends MenuSubject {
  onClose: () => void;
  /** The content was deleted, or its author blocked. */
  onGone?: () => void;
}

/** What a reader can do about a post or comment. */
export function ContentMenu({ kind, content, onClose, onGone }: ContentMenuProps): ReactElement {
  const { id, authorId, authorName } = content;
  const own = useUser().id === authorId;
  const [target, setTarget] = useState<ReportTarget>();
  const form = useZodForm(createReport.body.pick({ reason: true }), { reason: '' });

  function finish(message: string, isGone?: (other: Content) => boolean): void {
    showToast(message);
    onClose();
    if (!isGone) return;
    forgetContent(isGone);
    void invalidate(...COMMUNITY_READS);
    onGone?.();
  }
  const remove = useApiMutation(kind === 'post' ? deletePost : deleteComment, {
    onSuccess: () => finish(`Your ${kind} is deleted`, (other) => other.id === id),
  });
  const block = useApiMutation(blockUser, {
    onSuccess: () =>
      finish(`${authorName} is blocked. Undo it in More.`, (other) => other.authorId === authorId),
  });
  const report = useApiMutation(createReport, {
    quiet: true,
    onSuccess: () => finish('Reported. An agent will look at it.'),
  });

  async function confirmRemoval(): Promise<void> {
    const question = { title: `Delete this ${kind}?`, message: 'It cannot be undone.' };
    if (await confirm({ ...question, action: 'Delete', destructive: true }))
      remove.mutate({ params: { id } });
  }

  const reported = target?.targetType === 'user' ? authorName : `this ${kind}`;
  return (
    <Sheet
      open
      onClose={onClose}
      dirty={form.formState.isDirty}
      title={target ? `Report ${reported}` : own ? `Your ${kind}` : authorName}
    >
      {target ? (
        <>
          <FormField multiline control={form.control} name="reason" label="Reason" />
          <FormError control={form.control} />
          <Button
            label="Send report"
            loading={report.isPending}
            onPress={form.submit((fields) =>
              report.mutateAsync({ body: { ...target, ...fields } }),
            )}
          />
        </>
      ) : own ? (
        <Row icon={TrashIcon} tone="danger" title={`Delete ${kind}`} onPress={confirmRemoval} />
      ) : (
        <View>
          <Row
            icon={FlagIcon}
            title={`Report ${kind}`}
            onPress={() => setTarget({ targetType: kind, targetId: id })}
          />
          <Row
            icon={FlagIcon}
            title="Report user"
            onPress={() => setTarget({ targetType: 'user', targetId: authorId })}
          />
          <Row
            icon={ProhibitIcon}
            tone="danger"
            title="Block user"
            detail="Hides their posts and comments from you"
            onPress={() => block.mutate({ params: { id: authorId } })}
          />
        </View>
      )}
    </Sheet>
  );
}
