import { uploadMedia } from '@tcscan/contracts/media';
import type { ReportRequest } from '@tcscan/contracts/ticket-reports';
import {
  countTickets,
  createTicket,
  getTicket,
  listTickets,
  sendTicketMessage,
  type Ticket,
} from '@tcscan/contracts/tickets';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { invalidate, keyOf, queryClient } from '@/lib/api';
import { UserError } from '@/lib/errors';
import { cancelWrite, defineWrite, type Attempt, type PendingWrite } from '@/lib/outbox';
import { saved } from '@/lib/session/account-store';
import { loadPhoto } from '@/lib/storage/photos';
import { forgetPictures, saveDraft, useDrafts, type Draft } from './drafts';

export interface Outgoing {
  clientId: string;
  /** Absent for a new ticket. */
  ticketId?: string;
  report?: ReportRequest;
  draft: Draft;
  /** Where it was written, and where it returns to be edited. */
  draftPath: string;
}

/** The id that each new ticket got, by its `clientId`, for the screen that showed it waiting. */
export const useArrivals = create<Record<string, string | undefined>>(() => ({}));

/** Shows a ticket that a write replied with; a poll already on its way would undo that. */
export async function showTicket(ticket: Ticket): Promise<void> {
  const queryKey = keyOf(getTicket, { params: { id: ticket.id } });
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, ticket);
  void invalidate(listTickets, countTickets);
}

async function upload(names: string[], { call, onProgress }: Attempt): Promise<string[]> {
  const keys: string[] = [];
  for (const name of names) {
    const picture = await loadPhoto(name);
    if (!picture) throw new UserError('A picture is no longer on this device. Attach it again.');
    const { key } = await call(uploadMedia, {
      body: { photo: picture.file },
      // The name is unique, so every retry gets the same key from a single upload.
      idempotencyKey: name,
      onProgress: (uploaded) => onProgress((keys.length + uploaded) / names.length),
    });
    keys.push(key);
  }
  return keys;
}

export const supportOutbox = defineWrite<Outgoing, Ticket>({
  name: 'support',
  lane: 'messages',
  label: () => 'your message to support',
  changes: ({ ticketId, clientId }) => [`ticket:${ticketId ?? clientId}`],
  async send({ clientId, ticketId, report, draft }, attempt) {
    const { subject, text, pictures } = draft;
    const keys = await upload(pictures, attempt);
    const ticket = await (ticketId
      ? attempt.call(sendTicketMessage, {
          params: { id: ticketId },
          body: { text, attachmentKeys: keys, clientId },
        })
      : attempt.call(createTicket, {
          body: { subject, body: text, screenshotKey: keys[0], report, clientId },
        }));
    await showTicket(ticket);
    return ticket;
  },
  onSent(ticket, { clientId, ticketId, draft }) {
    if (!ticketId) useArrivals.setState({ [clientId]: ticket.id });
    // After the write has left the device: until then a restart would need its pictures.
    setTimeout(() => void saved().then(() => forgetPictures(draft.pictures)));
  },
});

/** Moves a draft to the outbox, and returns its `clientId`. */
export function sendDraft(outgoing: Omit<Outgoing, 'clientId'>): string {
  const clientId = randomUUID();
  supportOutbox.add({ ...outgoing, clientId });
  saveDraft(outgoing.draftPath, null);
  return clientId;
}

/** Makes an unsent message a draft again, ahead of whatever was typed there since. */
export function takeBack({ key, job: { draft, draftPath } }: PendingWrite<Outgoing>): void {
  const since = useDrafts.getState().drafts[draftPath];
  saveDraft(draftPath, {
    ...draft,
    text: [draft.text, since?.text].filter(Boolean).join('\n\n'),
    pictures: [...draft.pictures, ...(since?.pictures ?? [])],
  });
  cancelWrite(key);
}

export function cancelMessage({ key, job }: PendingWrite<Outgoing>): void {
  cancelWrite(key);
  forgetPictures(job.draft.pictures);
}
