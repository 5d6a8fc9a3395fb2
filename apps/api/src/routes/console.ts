import { listAudit } from '@tcscan/contracts/audit';
import {
  answerTicket,
  assignTicket,
  closeAgentTicket,
  correctReportedScan,
  countInbox,
  createSavedReply,
  deleteSavedReply,
  getAgentTicket,
  listAgents,
  listInbox,
  listSavedReplies,
  reopenAgentTicket,
  setTicketUserTier,
  updateSavedReply,
  uploadTicketPicture,
} from '@tcscan/contracts/console';
import { OK } from '@tcscan/contracts/endpoint';
import { getOverview } from '@tcscan/contracts/overview';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';

export function consoleRoutes({ support, savedReplies, audit, overview }: Services): Route[] {
  const { inbox, agentTickets } = support;
  return [
    route(listInbox, ({ query }) => inbox.list(query)),
    route(countInbox, ({ query }) => inbox.count(query.assignee)),
    route(listAgents, () => inbox.agents()),

    route(getAgentTicket, ({ params }) => agentTickets.get(params.id)),
    route(answerTicket, ({ user, params, body }) => agentTickets.answer(user, params.id, body)),
    route(uploadTicketPicture, {
      prepare: ({ user, params, body }) => agentTickets.storePicture(user, params.id, body.photo),
      commit: (photo, { user, params }) => agentTickets.addPicture(user, params.id, photo),
    }),
    route(assignTicket, ({ user, params, body }) =>
      agentTickets.assign(user, params.id, body.agentId),
    ),
    route(closeAgentTicket, ({ user, params }) => agentTickets.close(user, params.id)),
    route(reopenAgentTicket, ({ user, params }) => agentTickets.reopen(user, params.id)),
    route(correctReportedScan, ({ user, params, body }) =>
      agentTickets.correctScan(user, params.id, body.cardId),
    ),
    route(setTicketUserTier, ({ user, params, body }) =>
      agentTickets.setTier(user, params.id, body.tier),
    ),

    route(listSavedReplies, () => savedReplies.list()),
    route(createSavedReply, ({ user, body }) => savedReplies.create(user, body)),
    route(updateSavedReply, ({ user, params, body }) => savedReplies.update(user, params.id, body)),
    route(deleteSavedReply, ({ user, params }) =>
      savedReplies.remove(user, params.id).then(() => OK),
    ),

    route(getOverview, () => overview.get()),
    route(listAudit, ({ query }) => audit.list(query)),
  ];
}
