import { timingSafeEqual } from 'node:crypto';
import type { ParsedRequestOf } from '@tcscan/contracts/endpoint';
import type { createGuestTicket, sendGuestMessage } from '@tcscan/contracts/guest-tickets';
import type { Ticket } from '@tcscan/contracts/tickets';
import { and, eq } from 'drizzle-orm';
import { tickets } from '../../db/schema';
import { found } from '../../errors';
import type { Platform } from '../../platform';
import { keyedHash } from '../../platform/keyed-hash';
import type { RateLimit } from '../../platform/rate-limits';
import type { Threads } from './threads';
import { referenceOf, type TicketRow } from './ticket-row';
import type { Tickets } from './tickets';

/** Counted for each network too, so that a stranger cannot use up someone's share. */
export const GUEST_TICKETS_OF_ADDRESS: RateLimit = { of: 'tickets', max: 5, windowMinutes: 60 };
export const GUEST_TICKETS_OF_NETWORK: RateLimit = {
  of: 'tickets from this network',
  max: 20,
  windowMinutes: 60,
};

type NewTicket = ParsedRequestOf<typeof createGuestTicket>['body'];
type NewMessage = ParsedRequestOf<typeof sendGuestMessage>['body'];

/** What a guest's private link holds. It is derived, so the database has no copy of it. */
export const guestTokenOf = (secret: Platform['secret'], ticketId: string): string =>
  `${ticketId}_${keyedHash(secret, 'guest ticket', ticketId)}`;

/** Support for someone who cannot sign in. Text only: pictures need an account to belong to. */
export class GuestTickets {
  constructor(
    private readonly platform: Platform,
    private readonly threads: Threads,
    private readonly tickets: Tickets,
  ) {}

  /** Resolves to the ticket's reference. */
  async create({ email, ...fields }: NewTicket, networkAddress: string): Promise<string> {
    const { db, spendRate } = this.platform;
    const earlier = await this.earlierTry(email, fields);
    if (earlier) return referenceOf(earlier);
    await spendRate(GUEST_TICKETS_OF_ADDRESS, `${networkAddress} ${email}`);
    await spendRate(GUEST_TICKETS_OF_NETWORK, networkAddress);
    return referenceOf(
      await db.atomically(() => this.tickets.open({ ...fields, guestEmail: email })),
    );
  }

  async get(token: string): Promise<Ticket> {
    return this.threads.present(await this.threads.find(this.ticketIdOf(token)), 'user');
  }

  write(token: string, message: NewMessage): Promise<Ticket> {
    return this.change(token, (row) => this.tickets.write(row, { ...message, attachmentKeys: [] }));
  }

  rate(token: string, helped: boolean): Promise<Ticket> {
    return this.change(token, (row) => this.tickets.rate(row, helped));
  }

  private async earlierTry(email: string, { clientId, body }: Omit<NewTicket, 'email'>) {
    if (!clientId) return undefined;
    const [earlier] = await this.platform.db
      .select({ number: tickets.number })
      .from(tickets)
      .where(
        and(eq(tickets.guestEmail, email), eq(tickets.clientId, clientId), eq(tickets.body, body)),
      );
    return earlier;
  }

  private async change(token: string, work: (row: TicketRow) => Promise<void>): Promise<Ticket> {
    const id = this.ticketIdOf(token);
    await this.platform.db.atomically(async () => work(await this.threads.lock(id)));
    return this.get(token);
  }

  private ticketIdOf(token: string): string {
    const [id = ''] = token.split('_');
    const given = Buffer.from(token);
    const expected = Buffer.from(guestTokenOf(this.platform.secret, id));
    const genuine = given.length === expected.length && timingSafeEqual(given, expected);
    return found(genuine ? id : null, 'ticket');
  }
}
