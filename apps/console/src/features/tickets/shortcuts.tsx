import { useEffect, type ReactElement } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';
import { Dialog } from '../../ui/Dialog';

interface Shortcut {
  keys: string;
  /** Given for a chord, which also works in a field. */
  chord?: string;
  does: string;
}

// A plain key only moves about. Whatever changes a ticket, or who will read a text, takes a chord,
// because words are often typed while the focus is not where their writer thinks.
const SHORTCUTS = {
  next: { keys: 'j', does: 'Next ticket' },
  previous: { keys: 'k', does: 'Previous ticket' },
  search: { keys: '/', does: 'Search' },
  write: { keys: 'r', does: 'Go to the message box' },
  note: { keys: 'n', does: 'Write a note' },
  saved: { keys: 's', does: 'Insert a saved reply' },
  swap: { keys: 'mod+period', chord: 'Ctrl/⌘ .', does: 'Switch between reply and note' },
  take: { keys: 'mod+i', chord: 'Ctrl/⌘ I', does: 'Assign to me' },
  close: { keys: 'mod+e', chord: 'Ctrl/⌘ E', does: 'Close the ticket' },
  send: { keys: 'mod+enter', chord: 'Ctrl/⌘ Enter', does: 'Send' },
  sendAndClose: { keys: 'mod+shift+enter', chord: 'Ctrl/⌘ Shift Enter', does: 'Reply and close' },
  leave: { keys: 'escape', chord: 'Esc', does: 'Leave the field' },
  help: { keys: '?', does: 'This list' },
} satisfies Record<string, Shortcut>;

const ALL = Object.values<Shortcut>(SHORTCUTS);
const TYPING_PAUSE_MS = 1500;

const hasModifier = (event: KeyboardEvent): boolean =>
  event.ctrlKey || event.metaKey || event.altKey;

export function useShortcut(name: keyof typeof SHORTCUTS, act: () => unknown): void {
  const { keys, chord }: Shortcut = SHORTCUTS[name];
  useHotkeys(keys, () => void act(), {
    // By the character typed, so that "/" and "?" work on every keyboard layout.
    useKey: !chord,
    enableOnFormTags: Boolean(chord),
    preventDefault: true,
    ignoreEventWhen: (event) =>
      document.querySelector('dialog[open]') !== null || (!chord && hasModifier(event)),
  });
}

/** Words typed outside a field do nothing: no shortcut, no pressed button, no choice in a list. */
export function useStrayTypingGuard(): void {
  useEffect(() => {
    let typedAt = -Infinity;
    function guard(event: KeyboardEvent): void {
      const target = event.target as HTMLElement;
      if (event.key.length > 1 || hasModifier(event) || target.matches('input, textarea')) return;
      const inRun = event.timeStamp - typedAt < TYPING_PAUSE_MS;
      const meant = event.key === ' ' || ALL.some(({ keys }) => keys === event.key);
      if (meant && !inRun && !target.matches('select')) return;
      typedAt = event.timeStamp;
      event.preventDefault();
      event.stopPropagation();
    }
    addEventListener('keydown', guard, { capture: true });
    return () => removeEventListener('keydown', guard, { capture: true });
  }, []);
}

export function ShortcutList({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Dialog title="Keyboard shortcuts" onClose={onClose}>
      <dl>
        {ALL.map(({ keys, chord, does }) => (
          <div key={keys} className="flex items-center justify-between py-1.5">
            <dt>{does}</dt>
            <dd>
              <kbd className="rounded-control border bg-well px-1.5 py-0.5 text-xs">
                {chord ?? keys}
              </kbd>
            </dd>
          </div>
        ))}
      </dl>
    </Dialog>
  );
}
