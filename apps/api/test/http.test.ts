import { expect, test } from 'bun:test';
import { routeTable } from '../src/app';
import { useTestServer } from './support/server';

const server = useTestServer();

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await server.nobody.fetch('/openapi.json')).json();
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(
    routeTable(server.services).length,
  );
  const form = paths['/api/v1/scan'].post.requestBody.content['multipart/form-data'].schema;
  expect(form.required).toEqual(['photo']);
});

test.each([
  ['broken JSON', '{"displayName":', 400],
  ['a body of the wrong type', '[1]', 422],
  ['deep nesting', `{"a":${'['.repeat(200_000)}${']'.repeat(200_000)}}`, 400],
  ['more than 1 MB', JSON.stringify({ displayName: 'x'.repeat(2 ** 20) }), 413],
])('%s gets a typed refusal', async (_, body, status) => {
  const response = await (await server.newUser()).fetch('/me', { method: 'PATCH', body });
  expect(response.status).toBe(status);
  expect(await response.json()).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
  });
});

test('characters that Postgres cannot store do not fail a request', async () => {
  const user = await server.newUser();
  const response = await user.fetch('/me', {
    method: 'PATCH',
    body: '{"displayName":"a\\u0000b\\ud800"}',
  });
  expect((await response.json()).displayName).toBe('ab\ufffd');
  expect((await user.fetch('/scans/%00x')).status).toBe(404);
});

test('an unknown API path is a JSON 404, not the app', async () => {
  for (const method of ['GET', 'POST']) {
    const response = await server.nobody.fetch('/nothing', { method });
    expect([response.status, (await response.json()).code]).toEqual([404, 'not_found']);
  }
});

test('a path cannot reach outside the built app', async () => {
  const response = await fetch(`${server.url}/assets/..%2f..%2fpackage.json`);
  expect(await response.text()).not.toContain('@tcscan');
});

test('health answers 503 until scans can be served', async () => {
  const response = await server.nobody.fetch('/health');
  expect([response.status, response.headers.has('retry-after')]).toEqual([503, true]);
});

test('any origin may call, and replies stay cacheable', async () => {
  const headers = {
    origin: 'http://localhost:8081',
    'access-control-request-headers': 'authorization',
  };
  const preflight = await server.nobody.fetch('/me', { method: 'OPTIONS', headers });
  const refused = await server.nobody.fetch('/me', { headers });
  expect(preflight.headers.get('access-control-allow-headers')).toBe('authorization');
  for (const reply of [preflight, refused])
    expect([reply.headers.get('access-control-allow-origin'), reply.headers.get('vary')]).toEqual([
      '*',
      null,
    ]);
});
