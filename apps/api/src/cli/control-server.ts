import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { writeWhole } from '../disk';
import type { Services } from '../services';
import { runCommand } from './commands';
import {
  controlFileOf,
  type ControlAddress,
  type ControlEvent,
  type ControlRequest,
} from './control-client';
import type { Terminal } from './terminal';

const REQUEST_TIMEOUT_MS = 10_000;

/** Runs other processes' commands until the returned function is called, which waits for them. */
export async function acceptCommands(
  services: Services,
  serving: boolean,
  stopping: AbortSignal,
): Promise<() => Promise<void>> {
  const secret = crypto.randomUUID();
  const running = new Set<Promise<unknown>>();

  async function serve(socket: Socket): Promise<void> {
    const gone = new AbortController();
    socket.on('close', () => gone.abort()).on('error', () => gone.abort());
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const [line] = await once(
      createInterface(socket).on('error', () => undefined),
      'line',
      { signal },
    );
    const request = JSON.parse(line) as ControlRequest;
    if (request.secret !== secret) return;

    const send = (event: ControlEvent): void => void socket.write(`${JSON.stringify(event)}\n`);
    const terminal: Terminal = {
      print: (...values) => send({ write: 'print', values }),
      note: (...values) => send({ write: 'note', values }),
      progress: (...values) => send({ write: 'progress', values }),
    };
    const context = {
      services,
      terminal,
      cwd: request.cwd,
      signal: AbortSignal.any([gone.signal, stopping]),
    };
    send({ succeeded: await runCommand(request.command, context) });
  }

  const server = createServer((socket) => {
    const command = serve(socket)
      .catch(() => undefined)
      .then(
        () => new Promise((flushed) => socket.end(() => flushed(undefined)).on('close', flushed)),
      )
      .finally(() => running.delete(command));
    running.add(command);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const file = controlFileOf(services.platform.workDir);
  const address: ControlAddress = { port: (server.address() as AddressInfo).port, secret, serving };
  await writeWhole(file, JSON.stringify(address));

  return async () => {
    await rm(file, { force: true });
    // Lets a caller that has just read the address connect before the port closes.
    await Bun.sleep(20);
    server.close();
    await Promise.all(running);
  };
}
