import { uploadMedia } from '@tcscan/contracts/media';
import {
  countTickets,
  createTicket,
  getTicket,
  listTickets,
  sendTicketMessage,
  type ReportRequest,
  type Ticket,
} from '@tcscan/contracts/tickets';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { showError } from '@/components/ui';
import { api, invalidate, keyOf, queryClient } from '@/lib/api';
import { UserError } from '@/lib/errors';
import { createOutbox, type PendingWrite } from '@/lib/outbox';
import { forgetPictures, saveDraft, useDrafts, type Draft } from './drafts';
import { loadPicture } from './stored-pictures';

export interface Outgoing {
  clientId: string;
  /** Absent for a new ticket. */
  ticketId?: string;
  report?: ReportRequest;
  draft: Draft;
  /** Where it was written, and where it returns to be edited if the server refuses it. */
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

async function upload(name: string): Promise<string> {
  const picture = await loadPicture(name);
  if (!picture) throw new UserError('A picture is no longer on this device. Attach it again.');
  // The name is unique, so every retry gets the same key from a single upload.
  return (await api(uploadMedia, { body: { photo: picture.file }, idempotencyKey: name })).key;
}

export const supportOutbox = createOutbox<Outgoing>({
  name: 'support',
  version: 1,
  async send({ clientId, ticketId, report, draft }, idempotencyKey) {
    const { subject, text, pictures } = draft;
    const keys = await Promise.all(pictures.map(upload));
    const ticket = await (ticketId
      ? api(sendTicketMessage, {
          params: { id: ticketId },
          body: { text, attachmentKeys: keys, clientId },
          idempotencyKey,
        })
      : api(createTicket, {
          body: { subject, body: text, screenshotKey: keys[0], report, clientId },
          idempotencyKey,
        }));
    await showTicket(ticket);
    if (!ticketId) useArrivals.setState({ [clientId]: ticket.id });
    // After the write has left the device: until then a restart would need its pictures.
    setTimeout(() => forgetPictures(pictures));
  },
  onRefused: (_, reason) => showError(`Your message to support was not sent. ${reason}`),
});

/** Moves a draft to the outbox, and returns its `clientId`. */
export function sendDraft(outgoing: Omit<Outgoing, 'clientId'>): string {
  const clientId = randomUUID();
  supportOutbox.add({ ...outgoing, clientId });
  saveDraft(outgoing.draftPath, null);
  return clientId;
}

/** Makes a refused message a draft again, ahead of whatever was typed there since. */
export function takeBack({ key, job: { draft, draftPath } }: PendingWrite<Outgoing>): void {
  const since = useDrafts.getState().drafts[draftPath];
  saveDraft(draftPath, {
    ...draft,
    text: [draft.text, since?.text].filter(Boolean).join('\n\n'),
    pictures: [...draft.pictures, ...(since?.pictures ?? [])],
  });
  supportOutbox.discard(key);
}
