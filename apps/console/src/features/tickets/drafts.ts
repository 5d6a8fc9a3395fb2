import type { AgentMessage, AgentTicket } from '@tcscan/contracts/console';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useLocation } from 'react-router';
import { toast } from 'sonner';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useAgent } from '../../lib/session';

export type Mode = 'reply' | 'note';

export interface DraftText {
  text: string;
  pictures: { key: string; url: string }[];
  /** Given at the first try to send, and kept until the thread shows a message that has it. */
  clientId?: string;
}

/** A reply and a note never share their text, so that switching cannot send one as the other. */
interface Draft extends Record<Mode, DraftText> {
  /** The ticket's revision when the writing began, or when a later change was acknowledged. */
  revision: number;
}

const BLANK: DraftText = { text: '', pictures: [] };
const isBlank = ({ text, pictures }: DraftText): boolean => !text && pictures.length === 0;

const useDrafts = create<Record<string, Draft>>()(
  persist(() => ({}), {
    name: 'console:drafts',
    version: 1,
    merge: (stored) => (stored ?? {}) as Record<string, Draft>,
  }),
);

// Otherwise one tab would overwrite the drafts that another has written.
addEventListener('storage', () => void useDrafts.persist.rehydrate());

export const hasDrafts = (agentId: string): boolean =>
  Object.keys(useDrafts.getState()).some((key) => key.startsWith(agentId));

/** All of an agent's drafts, or the one in a ticket. */
export function forgetDrafts(agentId: string, ticketId = ''): void {
  const start = `${agentId} ${ticketId}`;
  const others = Object.entries(useDrafts.getState()).filter(([key]) => !key.startsWith(start));
  useDrafts.setState(Object.fromEntries(others), true);
}

type Change = (draft: Draft) => Partial<Draft>;

function changeDraft(key: string, revision: number, changesOf: Change): void {
  useDrafts.setState(({ [key]: before = { reply: BLANK, note: BLANK, revision }, ...others }) => {
    const draft = { ...before, ...changesOf(before) };
    return isBlank(draft.reply) && isBlank(draft.note) ? others : { ...others, [key]: draft };
  }, true);
}

/** What was typed or attached after the message left. */
function remainderOf({ text, pictures }: DraftText, sent: AgentMessage): DraftText {
  const typed = text.trimStart();
  const wentOn = typed.startsWith(sent.text);
  if (!wentOn) toast.error('Your message had arrived already, without your last changes.');
  return {
    text: wentOn ? typed.slice(sent.text.length).trimStart() : text,
    pictures: pictures.filter(({ key }) => !sent.attachments.some((other) => other.key === key)),
  };
}

/** What this agent has begun to write in a ticket, kept in the browser until the thread shows it. */
export function useDraft({
  id,
  revision,
  messages,
}: AgentTicket): [Draft, (change: Change) => void] {
  const key = `${useAgent().id} ${id}`;
  // The thread decides, because the answer to sending can be lost while the message arrives.
  useLayoutEffect(() => {
    for (const mode of ['reply', 'note'] as const) {
      const writing = useDrafts.getState()[key]?.[mode];
      const sent = messages.find(({ clientId }) => clientId === writing?.clientId);
      if (!writing || !sent) continue;
      const upToDate = sent === messages.at(-1);
      changeDraft(key, revision, () => ({
        [mode]: remainderOf(writing, sent),
        ...(upToDate && { revision }),
      }));
    }
  }, [key, revision, messages]);
  const draft = useDrafts((all) => all[key]) ?? { reply: BLANK, note: BLANK, revision };
  return [draft, (change) => changeDraft(key, revision, change)];
}

/** The state of a move to the next or previous ticket, which a typed letter may have caused. */
export const BY_KEY = 'by key';

let lastMode: Mode = 'reply';

/** Reply or note. A move by key keeps a note a note, so that words meant for colleagues stay with them. */
export function useMode({ reply, note }: Draft): [Mode, (mode: Mode) => void] {
  const carried = useLocation().state === BY_KEY ? lastMode : 'reply';
  const [mode, setMode] = useState<Mode>(isBlank(reply) && !isBlank(note) ? 'note' : carried);
  useEffect(() => {
    lastMode = mode;
  }, [mode]);
  return [mode, setMode];
}
