import {
  closeTicket,
  countTickets,
  createTicket,
  getTicket,
  listTickets,
  markTicketRead,
  sendTicketMessage,
} from '@tcscan/contracts/tickets';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';

export function ticketRoutes({ support: { tickets } }: Services): Route[] {
  return [
    route(createTicket, ({ user, body }) => tickets.create(user.id, body)),
    route(listTickets, ({ user, query }) => tickets.list(user.id, query)),
    route(countTickets, ({ user }) => tickets.count(user.id)),
    route(getTicket, ({ user, params }) => tickets.get(user, params.id)),
    route(sendTicketMessage, ({ user, params, body }) => tickets.write(user.id, params.id, body)),
    route(markTicketRead, ({ user, params, body }) =>
      tickets.markRead(user.id, params.id, body.replies),
    ),
    route(closeTicket, ({ user, params }) => tickets.close(user.id, params.id)),
  ];
}
