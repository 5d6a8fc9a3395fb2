import { ChatTextIcon, PaperclipIcon, XIcon } from '@phosphor-icons/react';
import { ApiError } from '@tcscan/contracts/client';
import { answerTicket, uploadTicketPicture, type AgentTicket } from '@tcscan/contracts/console';
import { MAX_ATTACHMENTS, messageSchema } from '@tcscan/contracts/tickets';
import { clsx } from 'clsx';
import { useRef, useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { messageOf, newKey, useWrite } from '../../lib/api';
import { Button } from '../../ui/Button';
import { TextArea } from '../../ui/fields';
import { FileButton } from '../../ui/FileButton';
import { Picture } from '../../ui/parts';
import { Segments } from '../../ui/Segments';
import { Notice } from '../../ui/states';
import { SavedReplyPicker, withSavedReply } from '../saved-replies/SavedReplyPicker';
import { useDraft, useMode, type DraftText, type Mode } from './drafts';
import { useShortcut } from './shortcuts';
import { useTicketWrite } from './ticket-write';

function failureText(failure: Error | null): string | undefined {
  if (!(failure instanceof ApiError)) return failure ? messageOf(failure) : undefined;
  // A conflict shows as a notice, with the change that caused it.
  if (failure.code === 'conflict') return undefined;
  return failure.transient
    ? 'The server did not confirm it. Send it again: it cannot arrive twice.'
    : `Not sent. ${failure.message}`;
}

/** The message box. Whatever is done with it, the focus comes back to its text. */
export function Composer({ ticket }: { ticket: AgentTicket }): ReactElement {
  const params = { id: ticket.id };
  const [draft, changeDraft] = useDraft(ticket);
  const [mode, setMode] = useMode(draft);
  const [fault, setFault] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  const textField = useRef<HTMLTextAreaElement>(null);
  const upload = useWrite(uploadTicketPicture, { quiet: true });
  const answer = useTicketWrite(answerTicket, { quiet: true });

  const internal = mode === 'note';
  const { text, pictures, clientId } = draft[mode];
  const overtaken = ticket.revision > draft.revision && !answer.isPending;
  const held = overtaken || answer.isPending || upload.isPending;
  const unconfirmed = clientId !== undefined && clientId === answer.variables?.body.clientId;

  const focus = (): void => textField.current?.focus();

  function edit(change: (writing: DraftText) => Partial<DraftText>): void {
    setFault(undefined);
    changeDraft((now) => ({ [mode]: { ...now[mode], ...change(now[mode]) } }));
  }

  function write(chosen: Mode): void {
    setMode(chosen);
    setFault(undefined);
    focus();
  }

  async function attach(files: File[]): Promise<void> {
    focus();
    if (pictures.length + files.length > MAX_ATTACHMENTS) {
      return setFault(`A message can have at most ${MAX_ATTACHMENTS} pictures.`);
    }
    try {
      for (const photo of files) {
        const added = await upload.mutateAsync({ params, body: { photo } });
        edit((now) => ({ pictures: [...now.pictures, added] }));
      }
    } catch (failure) {
      setFault(messageOf(failure));
    }
  }

  function send(close: boolean): void {
    focus();
    if (held) return;
    const message = {
      text,
      attachmentKeys: pictures.map(({ key }) => key),
      clientId: clientId ?? newKey(),
    };
    const { error } = messageSchema.safeParse(message);
    if (error) return setFault(error.issues[0]?.message);
    edit(() => ({ clientId: message.clientId }));
    answer.mutate({ params, body: { ...message, internal, close, revision: draft.revision } });
  }

  function endChoosing(): void {
    // Nothing behind an open dialog can take the focus.
    flushSync(() => setChoosing(false));
    focus();
  }

  useShortcut('write', focus);
  useShortcut('note', () => write('note'));
  useShortcut('swap', () => write(internal ? 'reply' : 'note'));
  useShortcut('saved', () => setChoosing(true));
  useShortcut('send', () => send(false));
  useShortcut('sendAndClose', () => internal || send(true));

  return (
    <div className={clsx('flex flex-col gap-2 border-t px-4 py-3', internal && 'bg-loss/8')}>
      {overtaken && (
        <Notice>
          <p className="grow">
            This ticket changed while you were writing. Read it before you send.
          </p>
          <Button
            label="I've read it"
            onClick={() => {
              changeDraft(() => ({ revision: ticket.revision }));
              focus();
            }}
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
          {internal
            ? 'Only agents see it'
            : ticket.unverified
              ? 'E-mailed with a private link'
              : 'Shown in the app and e-mailed'}
        </p>
      </div>
      <TextArea
        ref={textField}
        hideLabel
        dir="auto"
        label={internal ? 'Note' : 'Your reply'}
        placeholder={internal ? 'Write a note for your colleagues' : `Write to ${ticket.userEmail}`}
        className="max-h-[35dvh] min-h-16! resize-none text-[15px] field-sizing-content"
        value={text}
        error={fault ?? (unconfirmed ? failureText(answer.error) : undefined)}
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
                onClick={() => {
                  edit(() => ({ pictures: pictures.toSpliced(index, 1) }));
                  focus();
                }}
              />
            </li>
          ))}
        </ul>
      )}
      <div className="flex flex-wrap items-center gap-2">
        {!ticket.unverified && (
          <FileButton
            iconOnly
            multiple
            icon={PaperclipIcon}
            label="Attach pictures"
            disabled={upload.isPending}
            onClick={focus}
            onChoose={(files) => void attach(files)}
          />
        )}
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
          onClose={endChoosing}
          onPick={(saved) => {
            edit((now) => ({ text: withSavedReply(now.text, saved) }));
            endChoosing();
          }}
        />
      )}
    </div>
  );
}
