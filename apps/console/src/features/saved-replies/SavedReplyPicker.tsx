import { ChatTextIcon } from '@phosphor-icons/react';
import { listSavedReplies, type SavedReply } from '@tcscan/contracts/saved-replies';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useRead } from '../../lib/api';
import { buttonStyles } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/fields';
import { Empty, Loaded } from '../../ui/states';

export const withSavedReply = (typed: string, saved: string): string =>
  [typed.trimEnd(), saved].filter(Boolean).join('\n\n');

interface RowProps {
  reply: SavedReply;
  onClick: () => void;
}

export function SavedReplyRow({ reply, onClick }: RowProps): ReactElement {
  return (
    <button
      type="button"
      onClick={onClick}
      className="block w-full border-b px-2 py-3 text-left wrap-anywhere hover:bg-well"
    >
      <span className="font-bold">{reply.title}</span>
      <span className="line-clamp-2 text-ink-soft">{reply.text}</span>
    </button>
  );
}

interface PickerProps {
  onPick: (text: string) => void;
  onClose: () => void;
}

export function SavedReplyPicker({ onPick, onClose }: PickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const replies = useRead(listSavedReplies);
  const matches = (replies.data?.items ?? []).filter(({ title, text }) =>
    `${title} ${text}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  return (
    <Dialog title="Insert a saved reply" onClose={onClose}>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          if (matches[0]) onPick(matches[0].text);
        }}
      >
        <TextField
          hideLabel
          label="Find a saved reply"
          placeholder="Type to find; Enter takes the first"
          onChange={({ target }) => setSearch(target.value)}
        />
      </form>
      <Loaded query={replies}>
        {() => (
          <div>
            {matches.map((reply) => (
              <SavedReplyRow key={reply.id} reply={reply} onClick={() => onPick(reply.text)} />
            ))}
            {matches.length === 0 && (
              <Empty icon={ChatTextIcon} title="None found" message="Your draft is kept meanwhile.">
                <Link to="/replies" className={buttonStyles()}>
                  Write a saved reply
                </Link>
              </Empty>
            )}
          </div>
        )}
      </Loaded>
    </Dialog>
  );
}
