import { serveStatic } from '@hono/bun';
import { Hono } from 'hono';
import { answerUnknownPath } from './error-reply';

const PAGE_POLICY =
  "script-src 'self' 'unsafe-eval'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'";
const HASHED_FOLDERS = ['/_expo/*', '/assets/*'];

/** Serves a built single-page app; any path that names no file gets its page. */
export function staticSite(prefix: string, root: string): (request: Request) => Promise<Response> {
  const files = (caching: string, path?: string): ReturnType<typeof serveStatic> =>
    serveStatic({
      root,
      path,
      precompressed: true,
      rewriteRequestPath: (requested) => requested.slice(prefix.length),
      onFound(_, reply) {
        reply.header('cache-control', caching);
        reply.header('content-security-policy', PAGE_POLICY);
      },
    });
  const site = new Hono()
    .basePath(prefix)
    .on('GET', HASHED_FOLDERS, files('public, max-age=31536000, immutable'), answerUnknownPath)
    .get('*', files('no-cache'), files('no-cache', 'index.html'), (reply) =>
      reply.text('Run `npm run build` first.', 503),
    );
  return async (request) => site.fetch(request);
}
