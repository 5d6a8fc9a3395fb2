import { getDeal, listDeals, recordDeal, voidDeal } from '@tcscan/contracts/deals';
import { OK } from '@tcscan/contracts/endpoint';
import {
  acceptLot,
  addLotItem,
  createLot,
  declineLot,
  getLot,
  listLots,
  offerLot,
  removeLotItem,
  updateLot,
  updateLotItem,
} from '@tcscan/contracts/lots';
import {
  addExpense,
  closeShow,
  createShow,
  getShow,
  listExpenses,
  listShows,
  removeExpense,
} from '@tcscan/contracts/shows';
import { adjustStock, getStockTotals, listAdjustments, listStock } from '@tcscan/contracts/stock';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';

export function vendorRoutes({ vendor }: Services): Route[] {
  const { deals, lotReader, lots, shows, stock } = vendor;
  return [
    route(listLots, ({ user, query }) => lotReader.list(user.id, query)),
    route(getLot, ({ user, params }) => lotReader.get(user.id, params.id)),
    route(createLot, ({ user, body }) => lots.create(user, body)),
    route(updateLot, ({ user, params, body }) => lots.update(user.id, params.id, body)),
    route(offerLot, ({ user, params }) => lots.offer(user.id, params.id)),
    route(acceptLot, ({ user, params, body }) => lots.accept(user.id, params.id, body)),
    route(declineLot, ({ user, params }) => lots.decline(user.id, params.id)),
    route(addLotItem, ({ user, params, body }) => lots.addItem(user.id, params.id, body)),
    route(updateLotItem, ({ user, params, body }) =>
      lots.updateItem(user.id, params.id, params.itemId, body),
    ),
    route(removeLotItem, ({ user, params }) =>
      lots.removeItem(user.id, params.id, params.itemId).then(() => OK),
    ),

    route(listDeals, ({ user, query }) => deals.list(user.id, query)),
    route(getDeal, ({ user, params }) => deals.get(user.id, params.id)),
    route(recordDeal, ({ user, body }) => deals.record(user.id, body)),
    route(voidDeal, ({ user, params }) => deals.void(user.id, params.id)),

    route(listStock, ({ user, query }) => stock.list(user.id, query)),
    route(getStockTotals, ({ user, query }) => stock.totals(user.id, query)),
    route(listAdjustments, ({ user, query }) => stock.adjustments(user.id, query)),
    route(adjustStock, ({ user, params, body }) => stock.adjust(user.id, params.id, body)),

    route(listShows, ({ user, query }) => shows.list(user.id, query)),
    route(getShow, ({ user, params }) => shows.get(user.id, params.id)),
    route(createShow, ({ user, body }) => shows.create(user.id, body)),
    route(closeShow, ({ user, params }) => shows.close(user.id, params.id)),
    route(listExpenses, ({ user, params }) => shows.expensesOf(user.id, params.id)),
    route(addExpense, ({ user, params, body }) => shows.addExpense(user.id, params.id, body)),
    route(removeExpense, ({ user, params }) =>
      shows.removeExpense(user.id, params.id, params.expenseId).then(() => OK),
    ),
  ];
}
