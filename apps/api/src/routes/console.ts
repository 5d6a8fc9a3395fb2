import { listAudit } from '@tcscan/contracts/audit';
import {
  answerTicket,
  assignTicket,
  closeDeskTicket,
  correctReportedScan,
  countInbox,
  createSavedReply,
  deleteSavedReply,
  getDeskTicket,
  listAgents,
  listInbox,
  listSavedReplies,
  reopenDeskTicket,
  setTicketUserTier,
  updateSavedReply,
  uploadTicketPicture,
} from '@tcscan/contracts/console';
import { OK } from '@tcscan/contracts/endpoint';
import { getOverview } from '@tcscan/contracts/overview';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';

export function consoleRoutes({ support, savedReplies, audit, overview }: Services): Route[] {
  const { inbox, desk } = support;
  return [
    route(listInbox, ({ query }) => inbox.list(query)),
    route(countInbox, ({ query }) => inbox.count(query.assignee)),
    route(listAgents, () => inbox.agents()),

    route(getDeskTicket, ({ params }) => desk.get(params.id)),
    route(answerTicket, ({ user, params, body }) => desk.answer(user, params.id, body)),
    route(uploadTicketPicture, {
      prepare: ({ user, params, body }) => desk.storePicture(user, params.id, body.photo),
      commit: (photo, { user, params }) => desk.addPicture(user, params.id, photo),
    }),
    route(assignTicket, ({ user, params, body }) => desk.assign(user, params.id, body.agentId)),
    route(closeDeskTicket, ({ user, params }) => desk.close(user, params.id)),
    route(reopenDeskTicket, ({ user, params }) => desk.reopen(user, params.id)),
    route(correctReportedScan, ({ user, params, body }) =>
      desk.correctScan(user, params.id, body.cardId),
    ),
    route(setTicketUserTier, ({ user, params, body }) => desk.setTier(user, params.id, body.tier)),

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
