import { OK } from '@tcscan/contracts/endpoint';
import {
  clearScans,
  correctScan,
  deleteScan,
  getScan,
  listScans,
  scanPhoto,
} from '@tcscan/contracts/scan';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';

export function scanRoutes({ scanning, scanHistory }: Services): Route[] {
  return [
    route(scanPhoto, {
      prepare: ({ user, body }) => scanning.look(user.id, body),
      isReadOnly: (sighting) => !sighting.photo,
      commit: (sighting) => scanning.record(sighting),
    }),
    route(listScans, ({ user, query }) => scanHistory.list(user.id, query)),
    route(getScan, ({ user, params }) => scanHistory.get(user.id, params.id)),
    route(correctScan, ({ user, params, body }) =>
      scanHistory.correct(user.id, params.id, body.cardId),
    ),
    route(deleteScan, ({ user, params }) => scanHistory.remove(user.id, params.id).then(() => OK)),
    route(clearScans, ({ user }) => scanHistory.clear(user.id).then(() => OK)),
  ];
}
