import { OK } from '@tcscan/contracts/endpoint';
import {
  createGuestTicket,
  getGuestTicket,
  rateGuestTicket,
  sendGuestMessage,
} from '@tcscan/contracts/guest-tickets';
import { findHelp } from '@tcscan/contracts/help';
import {
  closeTicket,
  countTickets,
  createTicket,
  getTicket,
  listTickets,
  markTicketRead,
  rateTicket,
  sendTicketMessage,
} from '@tcscan/contracts/tickets';
import { changeAndRead, route, type Call, type Route } from '../plugins/route';
import type { Services } from '../services';
import { findHelpAnswers } from '../services/tickets/help';

type OnTicket = Call<typeof getTicket>;

export function ticketRoutes({ support: { tickets, guestTickets }, platform }: Services): Route[] {
  const own = ({ user, params }: OnTicket) => tickets.lock(user.id, params.id);
  const thread = ({ user, params }: OnTicket) => tickets.get(user, params.id);
  return [
    route(createTicket, ({ user, body }) => tickets.create(user.id, body)),
    route(listTickets, ({ user, query }) => tickets.list(user.id, query)),
    route(countTickets, ({ user }) => tickets.count(user.id)),
    route(getTicket, thread),
    route(markTicketRead, async (call) => tickets.markRead(await own(call), call.body.replies)),
    changeAndRead(
      sendTicketMessage,
      async (call) => tickets.write(await own(call), call.body),
      thread,
    ),
    changeAndRead(closeTicket, async (call) => tickets.close(await own(call)), thread),
    changeAndRead(
      rateTicket,
      async (call) => tickets.rate(await own(call), call.body.helped),
      thread,
    ),

    route(createGuestTicket, async ({ body, networkAddress }) => ({
      ...OK,
      reference: await guestTickets.create(body, networkAddress),
    })),
    route(getGuestTicket, ({ params }) => guestTickets.get(params.token)),
    route(sendGuestMessage, ({ params, body }) => guestTickets.write(params.token, body)),
    route(rateGuestTicket, ({ params, body }) => guestTickets.rate(params.token, body.helped)),

    route(findHelp, async ({ query }) => ({
      items: await findHelpAnswers(platform.db, query.q),
      nextCursor: null,
    })),
  ];
}
