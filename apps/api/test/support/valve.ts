import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** A loopback relay in front of `url`. Shutting it drops its connections, as an outage does. */
export async function startValve(url: string) {
  const target = new URL(url);
  const sockets = new Set<Socket>();
  const relay = createServer((client) => {
    const upstream = connect(Number(target.port), target.hostname);
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(from);
      from
        .on('error', () => undefined)
        .on('close', () => (sockets.delete(from), to.destroy()))
        .pipe(to);
    }
  });
  const open = (port: number) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await open(0);
  const { port } = relay.address();
  return {
    url: Object.assign(new URL(url), { hostname: '127.0.0.1', port }).href,
    open: () => open(port),
    shut() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
