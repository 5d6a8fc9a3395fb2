import { listAudit } from '@tcscan/contracts/audit';
import {
  answerTicket,
  assignTicket,
  closeAgentTicket,
  correctReportedScan,
  countInbox,
  getAgentSettings,
  getAgentTicket,
  getTicketUser,
  listAgents,
  listInbox,
  listTags,
  reopenAgentTicket,
  restoreFreeGrades,
  setAgentSettings,
  setTicketUserTier,
  triageTicket,
  uploadTicketPicture,
} from '@tcscan/contracts/console';
import {
  answerReports,
  getConsoleCard,
  listReportedCards,
  pinPrice,
  removeCardSale,
  replaceCardPicture,
  unpinPrice,
} from '@tcscan/contracts/console-cards';
import { OK } from '@tcscan/contracts/endpoint';
import {
  createHelpAnswer,
  deleteHelpAnswer,
  listHelpAnswers,
  updateHelpAnswer,
} from '@tcscan/contracts/help';
import { getOverview } from '@tcscan/contracts/overview';
import {
  createSavedReply,
  deleteSavedReply,
  listSavedReplies,
  updateSavedReply,
} from '@tcscan/contracts/saved-replies';
import { changeAndRead, route, type Route } from '../plugins/route';
import type { Services } from '../services';

type ById = { params: { id: string } };

function queueRoutes({ support: { inbox, agentView, agentMail } }: Services): Route[] {
  return [
    route(listInbox, ({ query }) => inbox.list(query)),
    route(countInbox, ({ query }) => inbox.count(query)),
    route(listAgents, () => inbox.agents()),
    route(listTags, () => inbox.tags()),
    route(getTicketUser, ({ params }) => agentView.user(params.id)),
    route(getAgentSettings, ({ user }) => agentMail.settingsOf(user.id)),
    route(setAgentSettings, ({ user, body }) => agentMail.choose(user.id, body)),
  ];
}

function threadRoutes({ support: { agentView, agentTickets: tickets } }: Services): Route[] {
  const thread = ({ params }: ById) => agentView.get(params.id);
  return [
    route(getAgentTicket, thread),
    route(uploadTicketPicture, {
      prepare: ({ user, params, body }) => tickets.storePicture(user, params.id, body.photo),
      commit: (photo, { user, params }) => tickets.addPicture(user, params.id, photo),
    }),
    changeAndRead(answerTicket, (c) => tickets.answer(c.user, c.params.id, c.body), thread),
    changeAndRead(assignTicket, (c) => tickets.assign(c.user, c.params.id, c.body.agentId), thread),
    changeAndRead(triageTicket, (c) => tickets.triage(c.user, c.params.id, c.body), thread),
    changeAndRead(
      closeAgentTicket,
      (c) => tickets.close(c.user, c.params.id, c.body.revision),
      thread,
    ),
    changeAndRead(reopenAgentTicket, (c) => tickets.reopen(c.user, c.params.id), thread),
    changeAndRead(
      correctReportedScan,
      (c) => tickets.correctScan(c.user, c.params.id, c.body.cardId),
      thread,
    ),
    changeAndRead(
      setTicketUserTier,
      (c) => tickets.setTier(c.user, c.params.id, c.body.tier),
      thread,
    ),
    changeAndRead(restoreFreeGrades, (c) => tickets.restoreFreeGrades(c.user, c.params.id), thread),
  ];
}

function cardRoutes({ support: { reportGroups }, cardPage, cardFixes: fixes }: Services): Route[] {
  const page = ({ params }: ById) => cardPage.get(params.id);
  return [
    route(listReportedCards, async () => ({
      items: await reportGroups.mostReported(),
      nextCursor: null,
    })),
    route(answerReports, ({ user, params, body }) => reportGroups.answer(user, params.id, body)),
    route(getConsoleCard, page),
    changeAndRead(pinPrice, (c) => fixes.pin(c.user, c.params.id, c.body), page),
    changeAndRead(unpinPrice, (c) => fixes.unpin(c.user, c.params.id, c.query.condition), page),
    changeAndRead(
      replaceCardPicture,
      (c) => fixes.replacePicture(c.user, c.params.id, c.body.photo),
      page,
    ),
    changeAndRead(
      removeCardSale,
      (c) => fixes.removeSale(c.user, c.params.id, c.params.saleId),
      page,
    ),
  ];
}

function textRoutes({ savedReplies, helpAnswers }: Services): Route[] {
  return [
    route(listSavedReplies, () => savedReplies.list()),
    route(createSavedReply, ({ user, body }) => savedReplies.create(user, body)),
    route(updateSavedReply, ({ user, params, body }) => savedReplies.update(user, params.id, body)),
    route(deleteSavedReply, ({ user, params }) =>
      savedReplies.remove(user, params.id).then(() => OK),
    ),

    route(listHelpAnswers, () => helpAnswers.list()),
    route(createHelpAnswer, ({ user, body }) => helpAnswers.create(user, body)),
    route(updateHelpAnswer, ({ user, params, body }) => helpAnswers.update(user, params.id, body)),
    route(deleteHelpAnswer, ({ user, params }) =>
      helpAnswers.remove(user, params.id).then(() => OK),
    ),
  ];
}

export function consoleRoutes(services: Services): Route[] {
  return [
    ...[queueRoutes, threadRoutes, cardRoutes, textRoutes].flatMap((routesOf) =>
      routesOf(services),
    ),
    route(getOverview, () => services.overview.get()),
    route(listAudit, ({ query }) => services.audit.list(query)),
  ];
}
