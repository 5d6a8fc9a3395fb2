import { z } from 'zod';
import { endpoint } from './endpoint';

export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;

export const photoSchema = z
  .custom<Blob>((value) => value instanceof Blob, 'Attach the photo as a file.')
  .meta({ type: 'string', format: 'binary' });

export const mediaKeySchema = z.string().min(1).max(100);

export const uploadMedia = endpoint({
  method: 'POST',
  path: '/media',
  summary: 'Upload a photo; its metadata is removed',
  access: 'user',
  multipart: true,
  body: z.object({ photo: photoSchema }),
  reply: z.object({ key: z.string(), url: z.string() }),
});

export const downloadMedia = endpoint({
  method: 'GET',
  path: '/media/:key',
  summary: 'Download a photo through its signed, expiring URL',
  access: 'public',
  params: z.object({ key: mediaKeySchema }),
  query: z.object({ expires: z.coerce.number().default(0), signature: z.string().default('') }),
});

export const downloadCardPicture = endpoint({
  method: 'GET',
  path: '/pictures/:key',
  summary: 'A catalog picture',
  access: 'public',
  params: z.object({ key: z.string().regex(/^[\w-]{2,90}\.\w{3,4}$/) }),
  query: z.object({ size: z.enum(['thumb', 'full']).default('full') }),
});
