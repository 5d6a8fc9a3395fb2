import {
  getCard,
  listMovers,
  listPrintings,
  listSetCards,
  listSets,
  searchCards,
} from '@tcscan/contracts/catalog';
import { OK } from '@tcscan/contracts/endpoint';
import {
  countHeldFiles,
  discardHeldFile,
  listHeldFiles,
  releaseHeldFile,
} from '@tcscan/contracts/held-files';
import { getCardPrices, listCurrentPrices } from '@tcscan/contracts/prices';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';

export function catalogRoutes({
  browsing,
  cardPricing,
  movers,
  feedSync: { heldFiles },
}: Services): Route[] {
  return [
    route(searchCards, ({ query }) => browsing.search(query.q, query.game, query)),
    route(getCard, ({ params }) => browsing.withVariants(params.id)),
    route(getCardPrices, ({ user, params }) => cardPricing.of(user, params.id)),
    route(listCurrentPrices, ({ query }) => cardPricing.current(query.ids.match(/[^,]+/g) ?? [])),
    route(listPrintings, ({ params, query }) => browsing.printingsOf(params.id, query)),
    route(listSets, ({ params }) => browsing.sets(params.game)),
    route(listSetCards, ({ params, query }) => browsing.setCards(params.game, query.set, query)),
    route(listMovers, ({ query }) => movers.list(query)),
    route(listHeldFiles, ({ query }) => heldFiles.list(query)),
    route(countHeldFiles, () => heldFiles.count()),
    route(releaseHeldFile, ({ user, params, body }) =>
      heldFiles.release(user, { ...params, ...body }).then(() => OK),
    ),
    route(discardHeldFile, ({ user, params, body }) =>
      heldFiles.discard(user, { ...params, ...body }).then(() => OK),
    ),
  ];
}
