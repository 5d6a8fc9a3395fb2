import type { Endpoint } from '@tcscan/contracts/endpoint';
import { MAX_PHOTO_BYTES } from '@tcscan/contracts/media';
import type { z } from 'zod';
import { Refusal } from '../errors';
import { photoTooLarge } from '../services/media/photo-faults';

const MAX_JSON_BYTES = 1024 * 1024;
const FORM_FIELDS_BYTES = 64 * 1024;

async function readBounded(
  request: Request,
  limit: number,
  tooLarge: () => Refusal,
): Promise<Blob> {
  if (Number(request.headers.get('content-length')) > limit) throw tooLarge();
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  let size = 0;
  try {
    for await (const chunk of request.body ?? []) {
      size += chunk.length;
      if (size > limit) throw tooLarge();
      chunks.push(chunk);
    }
  } catch (error) {
    // A user cancelled the upload, or lost the connection: no fault of ours.
    if ((error as Error).name === 'AbortError')
      throw new Refusal('bad_request', 'The request was cut short.');
    throw error;
  }
  return new Blob(chunks);
}

/** Postgres can store neither NUL nor half a surrogate pair, and no reader sees them. */
function storable(value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : value;
}

function storableFields(fields: Iterable<[string, unknown]>): object {
  return Object.fromEntries([...fields].map(([name, value]) => [name, storable(value)]));
}

async function readForm(request: Request, maxFileMb?: number): Promise<object> {
  const fileTooLarge = (): Refusal =>
    new Refusal('too_large', `The file is larger than ${maxFileMb} MB.`);
  const [field, limit, tooLarge] = maxFileMb
    ? ['file', maxFileMb * 1024 * 1024, fileTooLarge]
    : ['photo', MAX_PHOTO_BYTES, photoTooLarge];
  const body = await readBounded(request, limit + FORM_FIELDS_BYTES, tooLarge);
  const headers = { 'content-type': request.headers.get('content-type') ?? '' };
  try {
    return storableFields(await new Response(body, { headers }).formData());
  } catch {
    throw new Refusal('bad_request', `Send multipart form data with the file in "${field}".`);
  }
}

async function readJson(request: Request): Promise<unknown> {
  const tooLarge = (): Refusal => new Refusal('too_large', 'The request is larger than 1 MB.');
  const text = await (await readBounded(request, MAX_JSON_BYTES, tooLarge)).text();
  try {
    return JSON.parse(text || '{}', (_, value) => storable(value));
  } catch {
    throw new Refusal('bad_request', 'The request body is not valid JSON.');
  }
}

export function parseOrRefuse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues
    .slice(0, 20)
    .map(({ path, message }) => [path.join('.'), message] as const);
  const [field, message = 'The request is not valid.'] = faults[0] ?? [];
  // Our own messages are whole sentences; the library's need the field's name to make sense.
  const summary = message.endsWith('.') || !field ? message : `${field}: ${message}`;
  throw new Refusal('invalid', summary, { fields: Object.fromEntries(faults.toReversed()) });
}

export async function readRequest(
  { params, query, body, multipart, maxFileMb }: Endpoint,
  request: Request,
  pathParams: Record<string, string> = {},
): Promise<object> {
  return {
    params: params && parseOrRefuse(params, storableFields(Object.entries(pathParams))),
    // Elysia's own query parser would split "Jace, the Mind Sculptor" at the comma.
    query:
      query &&
      parseOrRefuse(
        query,
        storableFields([...new URL(request.url).searchParams].filter(([, value]) => value)),
      ),
    body:
      body &&
      parseOrRefuse(body, await (multipart ? readForm(request, maxFileMb) : readJson(request))),
  };
}
