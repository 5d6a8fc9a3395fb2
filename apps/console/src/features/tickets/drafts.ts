import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useAgent } from '../../lib/session';

export type Mode = 'reply' | 'note';

export interface DraftText {
  text: string;
  pictures: { key: string; url: string }[];
}

/** A reply and a note never share their text, so that switching cannot send one as the other. */
interface Draft extends Record<Mode, DraftText> {
  /** The ticket's revision when the writing began, or when a later change was acknowledged. */
  revision: number;
}

export const BLANK: DraftText = { text: '', pictures: [] };
export const isBlank = ({ text, pictures }: DraftText): boolean => !text && pictures.length === 0;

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

export function forgetDrafts(agentId: string): void {
  const others = Object.entries(useDrafts.getState()).filter(([key]) => !key.startsWith(agentId));
  useDrafts.setState(Object.fromEntries(others), true);
}

type Change = (change: (draft: Draft) => Partial<Draft>) => void;

/** What this agent has begun to write in a ticket, kept in the browser. */
export function useDraft({ id, revision }: { id: string; revision: number }): [Draft, Change] {
  const key = `${useAgent().id} ${id}`;
  const fresh = { reply: BLANK, note: BLANK, revision };
  const change: Change = (changesOf) =>
    useDrafts.setState(({ [key]: before = fresh, ...others }) => {
      const draft = { ...before, ...changesOf(before) };
      return isBlank(draft.reply) && isBlank(draft.note) ? others : { ...others, [key]: draft };
    }, true);
  return [useDrafts((all) => all[key]) ?? fresh, change];
}
