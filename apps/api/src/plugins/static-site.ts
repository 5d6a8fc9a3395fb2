import { existsSync, statSync } from 'node:fs';
import { join, normalize } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Elysia, type AnyElysia, type Context } from 'elysia';
import { LRUCache } from 'lru-cache';
import { answerUnknownPath } from './error-reply';

const PAGE_POLICY =
  "script-src 'self' 'unsafe-eval'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'";
const COMPRESSIBLE = /\.(js|css|ttf)$/;
const HASHED_NAME = /^\/(_expo|assets)\//;

const compressed = new LRUCache<string, Uint8Array<ArrayBuffer>>({
  max: 100,
  fetchMethod: async (path) => promisify(gzip)(await Bun.file(path).bytes()),
});

/** Serves a built single-page app; any path that names no file gets its page. */
export function staticSite(prefix: string, folder: string): AnyElysia {
  async function serve({ request, params }: Context): Promise<Response> {
    const name = normalize(`/${params?.['*'] ?? ''}`.replaceAll('\0', ''));
    const path = join(folder, name);
    if (!existsSync(path) || !statSync(path).isFile()) {
      if (HASHED_NAME.test(name)) return answerUnknownPath();
      const page = Bun.file(join(folder, 'index.html'));
      if (!(await page.exists()))
        return new Response('Run `npm run build` first.', { status: 503 });
      return new Response(page, {
        headers: { 'cache-control': 'no-cache', 'content-security-policy': PAGE_POLICY },
      });
    }
    const file = Bun.file(path);
    const headers = {
      'content-type': file.type,
      'cache-control': HASHED_NAME.test(name) ? 'public, max-age=31536000, immutable' : 'no-cache',
      vary: 'accept-encoding',
    };
    return COMPRESSIBLE.test(name) && request.headers.get('accept-encoding')?.includes('gzip')
      ? new Response(await compressed.fetch(path), {
          headers: { ...headers, 'content-encoding': 'gzip' },
        })
      : new Response(file, { headers });
  }
  return new Elysia().get(prefix || '/', serve).get(`${prefix}/*`, serve);
}
