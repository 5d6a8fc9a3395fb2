import type { ReactElement } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import { Dialog } from '../../ui/Dialog';

interface Shortcut {
  keys: string;
  shown?: string;
  does: string;
  whileTyping?: true;
}

const SHORTCUTS = {
  next: { keys: 'j', does: 'Next ticket' },
  previous: { keys: 'k', does: 'Previous ticket' },
  search: { keys: '/', does: 'Search' },
  reply: { keys: 'r', does: 'Write a reply' },
  note: { keys: 'n', does: 'Write a note' },
  saved: { keys: 's', does: 'Insert a saved reply' },
  take: { keys: 'a', does: 'Assign to me' },
  close: { keys: 'e', does: 'Close the ticket' },
  send: { keys: 'mod+enter', shown: 'Ctrl/⌘ Enter', does: 'Send', whileTyping: true },
  sendAndClose: {
    keys: 'mod+shift+enter',
    shown: 'Ctrl/⌘ Shift Enter',
    does: 'Reply and close',
    whileTyping: true,
  },
  leave: { keys: 'escape', shown: 'Esc', does: 'Leave the field', whileTyping: true },
  help: { keys: '?', does: 'This list' },
} satisfies Record<string, Shortcut>;

export function useShortcut(name: keyof typeof SHORTCUTS, act: () => unknown): void {
  const { keys, whileTyping }: Shortcut = SHORTCUTS[name];
  useHotkeys(keys, () => void act(), {
    // By the character typed, so that "/" and "?" work on every keyboard layout.
    useKey: !whileTyping,
    enableOnFormTags: whileTyping,
    preventDefault: true,
    ignoreEventWhen: (event) =>
      document.querySelector('dialog[open]') !== null ||
      (!whileTyping && (event.ctrlKey || event.metaKey || event.altKey)),
  });
}

export function ShortcutList({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Dialog title="Keyboard shortcuts" onClose={onClose}>
      <dl>
        {Object.values<Shortcut>(SHORTCUTS).map(({ keys, shown, does }) => (
          <div key={keys} className="flex items-center justify-between py-1.5">
            <dt>{does}</dt>
            <dd>
              <kbd className="rounded-control border bg-well px-1.5 py-0.5 text-xs">
                {shown ?? keys}
              </kbd>
            </dd>
          </div>
        ))}
      </dl>
    </Dialog>
  );
}
