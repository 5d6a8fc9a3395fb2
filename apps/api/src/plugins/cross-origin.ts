// Any origin may call: a request is authorised by its bearer token, never by a cookie. Elysia's
// CORS plugin adds `Vary: *`, with which a browser caches neither the app nor a picture.

export const ANY_ORIGIN = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'retry-after, content-disposition',
};

export function allowPreflight({ headers }: Request): Response {
  return new Response(null, {
    status: 204,
    headers: {
      'access-control-allow-methods': '*',
      'access-control-allow-headers': headers.get('access-control-request-headers') ?? '',
      'access-control-max-age': '3600',
    },
  });
}
