import { afterAll, beforeEach } from 'bun:test';

/** Serves `files` on loopback: bytes, text, or a function that makes the response. */
export function useFileServer() {
  const served = { files: {}, requests: [] as string[], log: [] };
  const server = Bun.serve({
    hostname: '127.0.0.1',
    port: 0,
    fetch(request) {
      const path = new URL(request.url).pathname.slice(1);
      served.requests.push(path);
      served.log.push({ path, at: performance.now(), headers: request.headers.toJSON() });
      const file = served.files[path];
      if (typeof file === 'function') return file(request);
      return new Response(file ?? 'Not here', { status: file === undefined ? 404 : 200 });
    },
  });
  beforeEach(() => void Object.assign(served, { files: {}, requests: [], log: [] }));
  afterAll(() => server.stop(true));
  return Object.assign(served, { host: server.url.host, url: server.url.origin });
}
