import { downloadCardPicture, downloadMedia, uploadMedia } from '@tcscan/contracts/media';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';
import { pictureFile } from '../services/catalog/picture-files';

export function mediaRoutes({ media, platform }: Services): Route[] {
  return [
    route(uploadMedia, {
      prepare: ({ user, body }) => media.storeUpload(user.id, body.photo),
      commit: (stored) => media.register(stored),
    }),
    route(downloadMedia, async ({ params, query }) => {
      const photo = await media.download(params.key, query.expires, query.signature);
      const headers = { 'content-type': 'image/jpeg', 'cache-control': 'private, max-age=3600' };
      return new Response(photo, { headers });
    }),
    route(downloadCardPicture, async ({ params, query }) => {
      const picture = await pictureFile(platform.files, params.key, query.size);
      const headers = {
        'content-type': picture.type,
        'cache-control': 'public, max-age=31536000, immutable',
      };
      return new Response(picture, { headers });
    }),
  ];
}
