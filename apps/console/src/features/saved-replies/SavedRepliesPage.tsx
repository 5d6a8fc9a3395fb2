import { ChatTextIcon, PlusIcon } from '@phosphor-icons/react';
import {
  createSavedReply,
  deleteSavedReply,
  listSavedReplies,
  savedReplyFields,
  updateSavedReply,
  type SavedReply,
} from '@tcscan/contracts/saved-replies';
import { useState, type ReactElement } from 'react';
import { usePages, useWrite } from '../../lib/api';
import { Page } from '../../ui/layouts';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Problem, TextArea, TextField } from '../../ui/fields';
import { useForm } from '../../ui/form';
import { Empty, Paged } from '../../ui/states';
import { SavedReplyRow } from './SavedReplyPicker';

interface EditorProps {
  reply: Partial<SavedReply>;
  onClose: () => void;
}

function Editor({ reply: { id, title, text }, onClose }: EditorProps): ReactElement {
  const [changed, setChanged] = useState(false);
  const create = useWrite(createSavedReply, { quiet: true, onSuccess: onClose });
  const update = useWrite(updateSavedReply, { quiet: true, onSuccess: onClose });
  const remove = useWrite(deleteSavedReply, { onSuccess: onClose });
  const { errors, onSubmit } = useForm(savedReplyFields, (body) =>
    id ? update.mutateAsync({ params: { id }, body }) : create.mutateAsync({ body }),
  );
  return (
    <Dialog
      title={id ? 'Edit saved reply' : 'New saved reply'}
      onClose={() => (!changed || confirm('Discard your changes?')) && onClose()}
    >
      <form onSubmit={onSubmit} onChange={() => setChanged(true)} className="flex flex-col gap-4">
        <TextField label="Title" name="title" defaultValue={title} error={errors.title} />
        <TextArea label="Text" name="text" rows={8} defaultValue={text} error={errors.text} />
        <Problem>{errors.form}</Problem>
        <div className="flex flex-row-reverse justify-between">
          <Button type="submit" variant="primary" label="Save" disabled={create.isPending} />
          {id && (
            <Button
              variant="danger"
              label="Delete"
              onClick={() =>
                confirm('Delete it for all agents?') && remove.mutate({ params: { id } })
              }
            />
          )}
        </div>
      </form>
    </Dialog>
  );
}

export function SavedRepliesPage(): ReactElement {
  const [edited, setEdited] = useState<Partial<SavedReply>>();
  const empty = (
    <Empty
      icon={ChatTextIcon}
      title="No saved replies"
      message="Save the answers that you give often. All agents share them."
    />
  );
  return (
    <Page
      title="Saved replies"
      actions={
        <Button variant="primary" icon={PlusIcon} label="New reply" onClick={() => setEdited({})} />
      }
    >
      <Paged query={usePages(listSavedReplies)} empty={empty}>
        {(replies) => (
          <div className="border-t">
            {replies.map((reply) => (
              <SavedReplyRow key={reply.id} reply={reply} onClick={() => setEdited(reply)} />
            ))}
          </div>
        )}
      </Paged>
      {edited && <Editor reply={edited} onClose={() => setEdited(undefined)} />}
    </Page>
  );
}
