import { once } from 'node:events';
import { connect } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { Refusal } from '../errors';
import type { CommandRequest } from './commands';
import type { Terminal } from './terminal';

// The process that holds a folder's lock runs other processes' commands for them, over JSON lines
// on a loopback port. The port and its secret are in a file that only the folder's owner can read.

export interface ControlAddress {
  port: number;
  secret: string;
  serving: boolean;
}

export interface ControlRequest {
  secret: string;
  cwd: string;
  command: CommandRequest;
}

export type ControlEvent = { write: keyof Terminal; values: unknown[] } | { succeeded: boolean };

export const controlFileOf = (workDir: string): string => join(workDir, 'control.json');

export function readControlAddress(workDir: string): Promise<ControlAddress | undefined> {
  return Bun.file(controlFileOf(workDir))
    .json()
    .catch(() => undefined);
}

/** Resolves to whether the command succeeded, or undefined when the holder is not listening. */
export async function forwardCommand(
  workDir: string,
  command: CommandRequest,
  terminal: Terminal,
): Promise<boolean | undefined> {
  const address = await readControlAddress(workDir);
  if (!address) return undefined;
  const socket = connect(address.port, '127.0.0.1');
  const connected = await once(socket, 'connect').catch(() => undefined);
  if (!connected) return undefined;

  const request: ControlRequest = { secret: address.secret, cwd: process.cwd(), command };
  socket.write(`${JSON.stringify(request)}\n`);
  for await (const line of createInterface(socket)) {
    const event = JSON.parse(line) as ControlEvent;
    if ('succeeded' in event) return event.succeeded;
    Reflect.apply(terminal[event.write], terminal, event.values);
  }
  throw new Refusal('unavailable', 'The server stopped before the command ended. Run it again.');
}
