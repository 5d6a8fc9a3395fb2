import { createBinder, deleteBinder, listBinders, renameBinder } from '@tcscan/contracts/binders';
import {
  addEntry,
  deleteEntry,
  editEntries,
  getCollectionTotals,
  listCollection,
  listSnapshots,
  updateEntry,
} from '@tcscan/contracts/collection';
import {
  exportCollection,
  importCollection,
  listImports,
  undoImport,
} from '@tcscan/contracts/collection-files';
import { OK } from '@tcscan/contracts/endpoint';
import { addWish, listWishlist, removeWish, setTargetPrice } from '@tcscan/contracts/wishlist';
import { found } from '../errors';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';
import { collectionCsv } from '../services/collection/export';

const CSV_HEADERS = {
  'content-type': 'text/csv; charset=utf-8',
  'content-disposition': 'attachment; filename="collection.csv"',
  'cache-control': 'no-store',
};

export function collectionRoutes(services: Services): Route[] {
  const { binders, collectionImport, entries, platform, portfolio, wishlist } = services;
  return [
    route(listCollection, ({ user, query }) => entries.list(user.id, query)),
    route(getCollectionTotals, ({ user, query }) => portfolio.totals(user.id, query)),
    route(listSnapshots, ({ user, query }) => portfolio.history(user.id, query)),
    route(addEntry, ({ user, body }) => entries.addOne(user.id, body)),
    route(editEntries, async ({ user, body }) => {
      await entries.remove(user.id, body.remove);
      await entries.add(user.id, body.add);
      return OK;
    }),
    route(updateEntry, ({ user, params, body }) => entries.update(user.id, params.id, body)),
    route(deleteEntry, async ({ user, params }) => {
      found((await entries.remove(user.id, [params.id]))[0], 'entry');
      return OK;
    }),

    route(importCollection, {
      prepare: ({ user, body }) => collectionImport.read(user, body.file),
      commit: (file, { user, body }) => collectionImport.finish(user.id, file, body.dryRun),
    }),
    route(listImports, ({ user }) => collectionImport.list(user.id)),
    route(undoImport, ({ user, params }) => collectionImport.undo(user.id, params.id)),
    route(
      exportCollection,
      async ({ user }) =>
        new Response(await collectionCsv(platform.db, user.id), { headers: CSV_HEADERS }),
    ),

    route(listBinders, ({ user }) => binders.list(user.id)),
    route(createBinder, ({ user, body }) => binders.create(user.id, body)),
    route(renameBinder, ({ user, params, body }) => binders.rename(user.id, params.id, body.name)),
    route(deleteBinder, ({ user, params }) => binders.remove(user.id, params.id).then(() => OK)),

    route(listWishlist, ({ user, query }) => wishlist.list(user.id, query)),
    route(addWish, ({ user, body }) => wishlist.add(user.id, body)),
    route(setTargetPrice, ({ user, params, body }) =>
      wishlist.setTarget(user.id, params.id, body.targetPrice),
    ),
    route(removeWish, ({ user, params }) => wishlist.remove(user.id, params.id).then(() => OK)),
  ];
}
