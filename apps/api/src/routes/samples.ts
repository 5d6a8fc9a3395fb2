import { getSamplePage, getSamplePhoto, getSampleSheet } from '@tcscan/contracts/samples';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';

function jpeg(bytes: Uint8Array): Response {
  const headers = { 'content-type': 'image/jpeg', 'cache-control': 'no-store' };
  return new Response(new Uint8Array(bytes), { headers });
}

export function sampleRoutes({ samplePictures }: Services): Route[] {
  return [
    route(getSamplePhoto, async ({ query }) => jpeg(await samplePictures.photo(query))),
    route(getSamplePage, async () => jpeg(await samplePictures.binderPage())),
    route(getSampleSheet, async () => {
      const headers = { 'content-type': 'text/html; charset=utf-8' };
      return new Response(await samplePictures.sheet(), { headers });
    }),
  ];
}
