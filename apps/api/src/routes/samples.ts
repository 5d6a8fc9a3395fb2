import { getSamplePhoto, getSampleSheet } from '@tcscan/contracts/samples';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';

export function sampleRoutes({ samplePictures }: Services): Route[] {
  return [
    route(getSamplePhoto, async ({ query }) => {
      const headers = { 'content-type': 'image/jpeg', 'cache-control': 'no-store' };
      return new Response(await samplePictures.photo(query.printingId), { headers });
    }),
    route(getSampleSheet, async () => {
      const headers = { 'content-type': 'text/html; charset=utf-8' };
      return new Response(await samplePictures.sheet(), { headers });
    }),
  ];
}
