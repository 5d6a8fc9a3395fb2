import { ChatTextIcon, PaperclipIcon, XIcon } from '@phosphor-icons/react';
import { ApiError } from '@tcscan/contracts/client';
import { answerTicket, uploadTicketPicture, type AgentTicket } from '@tcscan/contracts/console';
import { MAX_ATTACHMENTS, messageTextSchema } from '@tcscan/contracts/tickets';
import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { messageOf, useWrite } from '../../lib/api';
import { Button } from '../../ui/Button';
import { TextArea } from '../../ui/fields';
import { Picture } from '../../ui/parts';
import { Segments } from '../../ui/Segments';
import { Notice } from '../../ui/states';
import { SavedReplyPicker } from '../saved-replies/SavedReplyPicker';
import { BLANK, isBlank, useDraft, type Mode, type DraftText } from './drafts';
import { useShortcut } from './shortcuts';
import { useTicketWrite } from './ticket-write';

export function Composer({ ticket }: { ticket: AgentTicket }): ReactElement {
  const params = { id: ticket.id };
  const [draft, changeDraft] = useDraft(ticket);
  const onlyNote = isBlank(draft.reply) && !isBlank(draft.note);
  const [mode, setMode] = useState<Mode>(onlyNote ? 'note' : 'reply');
  const [error, setError] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  const textField = useRef<HTMLTextAreaElement>(null);
  const fileField = useRef<HTMLInputElement>(null);

  const upload = useWrite(uploadTicketPicture, { quiet: true });
  const answer = useTicketWrite(answerTicket, {
    onSuccess: ({ revision }, { body }) =>
      changeDraft(() => ({ [body.internal ? 'note' : 'reply']: BLANK, revision })),
  });

  const internal = mode === 'note';
  const { text, pictures } = draft[mode];
  const overtaken = ticket.revision > draft.revision && !answer.isPending;
  const held = overtaken || answer.isPending || upload.isPending;

  function edit(change: (writing: DraftText) => Partial<DraftText>): void {
    setError(undefined);
    changeDraft((now) => ({ [mode]: { ...now[mode], ...change(now[mode]) } }));
  }

  function write(chosen: Mode): void {
    setMode(chosen);
    setError(undefined);
    textField.current?.focus();
  }

  async function attach(files: File[]): Promise<void> {
    if (pictures.length + files.length > MAX_ATTACHMENTS) {
      return setError(`A message can have at most ${MAX_ATTACHMENTS} pictures.`);
    }
    try {
      for (const photo of files) {
        const added = await upload.mutateAsync({ params, body: { photo } });
        edit((now) => ({ pictures: [...now.pictures, added] }));
      }
    } catch (failure) {
      setError(messageOf(failure));
    }
  }

  function send(close: boolean): void {
    if (held) return;
    const fault = messageTextSchema.safeParse(text).error?.issues[0]?.message;
    setError(fault);
    if (fault) return;
    const attachmentKeys = pictures.map(({ key }) => key);
    answer.mutate(
      { params, body: { text, internal, close, attachmentKeys, revision: draft.revision } },
      {
        onSuccess: () => textField.current?.blur(),
        onError(failure) {
          // A conflict shows as the notice below, with the change that caused it.
          if (failure instanceof ApiError && failure.code === 'conflict') return;
          setError(`Not sent. ${messageOf(failure)}`);
        },
      },
    );
  }

  useShortcut('reply', () => write('reply'));
  useShortcut('note', () => write('note'));
  useShortcut('saved', () => setChoosing(true));
  useShortcut('send', () => send(false));
  useShortcut('sendAndClose', () => internal || send(true));

  return (
    <div className={clsx('flex flex-col gap-2 border-t p-4', internal && 'bg-loss/8')}>
      {overtaken && (
        <Notice>
          <p className="grow">
            This ticket changed while you were writing. Read it before you send.
          </p>
          <Button
            label="I've read it"
            onClick={() => changeDraft(() => ({ revision: ticket.revision }))}
          />
        </Notice>
      )}
      <div className="flex items-center gap-3">
        <Segments<Mode>
          label="Kind of message"
          value={mode}
          onChange={write}
          options={[
            { value: 'reply', label: 'Reply to user' },
            { value: 'note', label: 'Internal note' },
          ]}
        />
        <p className="text-xs text-ink-soft">
          {internal ? 'Only agents see it' : 'Shown in the app and e-mailed'}
        </p>
      </div>
      <TextArea
        ref={textField}
        hideLabel
        label={internal ? 'Note' : 'Your reply'}
        placeholder={internal ? 'Write a note for your colleagues' : `Write to ${ticket.userEmail}`}
        className="max-h-[35dvh] min-h-22! resize-none text-[15px] field-sizing-content"
        value={text}
        readOnly={answer.isPending}
        error={error}
        onChange={({ target }) => edit(() => ({ text: target.value }))}
        onPaste={({ clipboardData }) => {
          // Word processors put a picture of the copied text beside it.
          if (!clipboardData.getData('text')) void attach([...clipboardData.files]);
        }}
      />
      {pictures.length > 0 && (
        <ul className="flex flex-wrap gap-3">
          {pictures.map(({ key, url }, index) => (
            <li key={key} className="flex items-start">
              <Picture url={url} label={`Picture ${index + 1}`} className="size-14 object-cover" />
              <Button
                iconOnly
                variant="ghost"
                icon={XIcon}
                label={`Remove picture ${index + 1}`}
                onClick={() => edit(() => ({ pictures: pictures.toSpliced(index, 1) }))}
              />
            </li>
          ))}
        </ul>
      )}
      <div className="flex flex-wrap items-center gap-2">
        <input
          ref={fileField}
          hidden
          multiple
          type="file"
          accept="image/jpeg,image/png,image/webp"
          onChange={({ target }) => {
            void attach([...(target.files ?? [])]);
            target.value = '';
          }}
        />
        <Button
          iconOnly
          icon={PaperclipIcon}
          label="Attach pictures"
          disabled={upload.isPending}
          onClick={() => fileField.current?.click()}
        />
        <Button
          iconOnly
          icon={ChatTextIcon}
          label="Saved replies"
          onClick={() => setChoosing(true)}
        />
        <span role="status" className="fact grow">
          {upload.isPending && 'Uploading…'}
        </span>
        {!internal && <Button label="Reply and close" disabled={held} onClick={() => send(true)} />}
        <Button
          variant="primary"
          label={internal ? 'Add note' : 'Reply'}
          disabled={held}
          onClick={() => send(false)}
        />
      </div>
      {choosing && (
        <SavedReplyPicker
          onClose={() => setChoosing(false)}
          onPick={(saved) => {
            edit((now) => ({ text: [now.text.trimEnd(), saved].filter(Boolean).join('\n\n') }));
            // Nothing behind an open dialog can take the focus.
            flushSync(() => setChoosing(false));
            textField.current?.focus();
          }}
        />
      )}
    </div>
  );
}
