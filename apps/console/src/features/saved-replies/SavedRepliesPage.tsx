import { ChatTextIcon, PlusIcon } from '@phosphor-icons/react';
import {
  createSavedReply,
  deleteSavedReply,
  listSavedReplies,
  savedReplyFields,
  updateSavedReply,
  type SavedReply,
} from '@tcscan/contracts/saved-replies';
import {
  createHelpAnswer,
  deleteHelpAnswer,
  listHelpAnswers,
  updateHelpAnswer,
} from '@tcscan/contracts/help';
import { useState, type ReactElement } from 'react';
import { useNavigate, useParams } from 'react-router';
import { usePages, useWrite } from '../../lib/api';
import { Page } from '../../ui/layouts';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Problem, TextArea, TextField } from '../../ui/fields';
import { useForm } from '../../ui/form';
import { Segments } from '../../ui/Segments';
import { Empty, Paged } from '../../ui/states';
import { SavedReplyRow } from './SavedReplyPicker';

const KINDS = {
  replies: {
    title: 'Saved replies',
    noun: 'saved reply',
    add: 'New reply',
    purpose: 'Save the answers that you give often. All agents share them.',
    list: listSavedReplies,
    create: createSavedReply,
    update: updateSavedReply,
    remove: deleteSavedReply,
  },
  help: {
    title: 'Help answers',
    noun: 'help answer',
    add: 'New answer',
    purpose:
      'Anyone who writes to support is offered those that match. Title each with the words that users ask in.',
    list: listHelpAnswers,
    create: createHelpAnswer,
    update: updateHelpAnswer,
    remove: deleteHelpAnswer,
  },
};

interface EditorProps {
  kind: (typeof KINDS)[keyof typeof KINDS];
  reply: Partial<SavedReply>;
  onClose: () => void;
}

function Editor({ kind, reply: { id, title, text }, onClose }: EditorProps): ReactElement {
  const [changed, setChanged] = useState(false);
  const create = useWrite(kind.create, { quiet: true, onSuccess: onClose });
  const update = useWrite(kind.update, { quiet: true, onSuccess: onClose });
  const remove = useWrite(kind.remove, { onSuccess: onClose });
  const { errors, onSubmit } = useForm(savedReplyFields, (body) =>
    id ? update.mutateAsync({ params: { id }, body }) : create.mutateAsync({ body }),
  );
  return (
    <Dialog
      title={`${id ? 'Edit' : 'New'} ${kind.noun}`}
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
                confirm('Delete it for everyone?') && remove.mutate({ params: { id } })
              }
            />
          )}
        </div>
      </form>
    </Dialog>
  );
}

/** Saved replies, and at `/replies/help` the help answers, which are edited in the same way. */
export function SavedRepliesPage(): ReactElement {
  const navigate = useNavigate();
  const chosen = useParams().id === 'help' ? 'help' : 'replies';
  const kind = KINDS[chosen];
  const [edited, setEdited] = useState<Partial<SavedReply>>();
  const empty = (
    <Empty icon={ChatTextIcon} title={`No ${kind.title.toLowerCase()}`} message={kind.purpose} />
  );
  return (
    <Page
      title={kind.title}
      actions={
        <Button variant="primary" icon={PlusIcon} label={kind.add} onClick={() => setEdited({})} />
      }
    >
      <div className="sm:w-80">
        <Segments
          label="Show"
          value={chosen}
          onChange={(value) => void navigate(value === 'help' ? '/replies/help' : '/replies')}
          options={Object.entries(KINDS).map(([value, { title }]) => ({ value, label: title }))}
        />
      </div>
      <Paged query={usePages(kind.list)} empty={empty}>
        {(replies) => (
          <div>
            <p className="border-b pb-3 text-ink-soft">{kind.purpose}</p>
            {replies.map((reply) => (
              <SavedReplyRow key={reply.id} reply={reply} onClick={() => setEdited(reply)} />
            ))}
          </div>
        )}
      </Paged>
      {edited && <Editor kind={kind} reply={edited} onClose={() => setEdited(undefined)} />}
    </Page>
  );
}
