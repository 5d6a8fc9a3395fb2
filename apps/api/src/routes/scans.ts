import { OK } from '@tcscan/contracts/endpoint';
import {
  clearScans,
  correctScan,
  deleteScan,
  getScan,
  listScans,
  restoreScan,
  scanPhoto,
} from '@tcscan/contracts/scan';
import { addPageCard, scanPage } from '@tcscan/contracts/scan-page';
import { getSlabValue } from '@tcscan/contracts/slab-value';
import { withPrecedence } from '../platform/precedence';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';
import { slabValuesOf } from '../services/prices/slab-values';

export function scanRoutes({
  cards,
  pageScanning,
  platform,
  scanning,
  scanHistory,
}: Services): Route[] {
  return [
    route(scanPhoto, {
      prepare: ({ user, body }) => withPrecedence(scanning.look(user.id, body)),
      isReadOnly: (looked) => !looked.photo,
      commit: (looked, { user, body }) => scanning.record(user.id, looked, body.scanId),
    }),
    route(scanPage, {
      prepare: ({ user, body }) => withPrecedence(pageScanning.look(user.id, body)),
      commit: (looked, { body }) => pageScanning.record(looked, body.pageId),
    }),
    route(addPageCard, {
      prepare: ({ user, body }) => pageScanning.lookAt(user.id, body),
      commit: (answer, { user, body }) => pageScanning.recordMissed(user.id, answer, body),
    }),
    route(listScans, ({ user, query }) => scanHistory.list(user.id, query)),
    route(getScan, ({ user, params }) => scanHistory.get(user.id, params.id)),
    route(correctScan, ({ user, params, body }) => scanHistory.correct(user.id, params.id, body)),
    route(deleteScan, async ({ user, params, query }) => {
      await scanHistory[query.undoable ? 'hide' : 'remove'](user.id, params.id);
      return OK;
    }),
    route(restoreScan, ({ user, params }) => scanHistory.restore(user.id, params.id)),
    route(clearScans, ({ user }) => scanHistory.clear(user.id).then(() => OK)),
    route(getSlabValue, async ({ params, query: slab }) => {
      const { card } = await cards.require(params.id);
      const [slabValue = null] = await slabValuesOf(platform.db, [{ cardId: card.id, slab }]);
      return { slabValue };
    }),
  ];
}
