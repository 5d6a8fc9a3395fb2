import { z } from 'zod';
import { endpoint, idSchema } from './endpoint';

export const getSamplePhoto = endpoint({
  method: 'GET',
  path: '/samples/photo',
  summary: 'A simulated photo (JPEG) of a sample card, a random one by default; demo only',
  access: 'public',
  query: z.object({ printingId: idSchema.optional() }),
});

export const getSampleSheet = endpoint({
  method: 'GET',
  path: '/samples/sheet',
  summary: 'A page of sample cards to print at real size; demo only',
  access: 'public',
});
