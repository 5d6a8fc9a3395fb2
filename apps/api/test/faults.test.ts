import { expect, test } from 'bun:test';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { serveInProcess, tokenOf } from './support/cli';
import { freshInstallation } from './support/data-dir';
import { killStorm } from './support/kill-storm';
import { until } from './support/until';

test('kills under mixed writes lose nothing acknowledged and double nothing', async () => {
  const { acknowledged, stored } = await killStorm(3);
  expect(acknowledged.length).toBeGreaterThan(90);
  expect(stored).toEqual(acknowledged);
}, 400_000);

test('shutdown answers a request that is in flight', async () => {
  const { env, drop } = await freshInstallation();
  const server = await serveInProcess(env);
  const body = JSON.stringify({ displayName: 'Last One' });
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(
    `PATCH /api/v1/me HTTP/1.1\r\nHost: test\r\nConnection: close\r\nExpect: 100-continue\r\n` +
      `Authorization: Bearer ${await tokenOf('a@example.com', env)}\r\nContent-Length: ${body.length}\r\n\r\n`,
  );
  await once(socket, 'readable');

  const stopped = server.stop();
  await until(() =>
    fetch(server.url, { keepalive: false }).then(
      () => false,
      () => true,
    ),
  );
  socket.write(body);
  expect(await text(socket)).toContain('"displayName":"Last One"');
  expect((await stopped).code).toBe(0);
  await drop();
});

test('shutdown does not wait for a request that never ends', async () => {
  const { env, drop } = await freshInstallation();
  const server = await serveInProcess(env);
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on(
    'error',
    () => undefined,
  );
  socket.write(
    'POST /api/v1/auth/code HTTP/1.1\r\nHost: test\r\nExpect: 100-continue\r\nContent-Length: 99999\r\n\r\n',
  );
  await once(socket, 'readable');
  const dripping = setInterval(() => socket.write(' '), 500);
  expect((await server.stop()).code).toBe(0);
  clearInterval(dripping);
  await drop();
});
