import { Refusal } from '../../errors';
import { withoutParameters } from '../../log';
import type { Services } from '../../services';
import type { Terminal } from '../terminal';
import { backupCommand } from './backup';
import { importCommand, syncCommand } from './import';
import { scanCommand } from './scan';
import { userCommand } from './user';

export interface CommandContext {
  services: Services;
  terminal: Terminal;
  /** The caller's folder, which relative paths start from. The process may be another's. */
  cwd: string;
  /** Aborts when the caller goes away. */
  signal: AbortSignal;
}

/** Each takes options that survive JSON, and resolves to whether all went well. */
const COMMANDS = {
  backup: backupCommand,
  import: importCommand,
  scan: scanCommand,
  sync: syncCommand,
  user: userCommand,
};

type Commands = typeof COMMANDS;

export type CommandRequest = {
  [Name in keyof Commands]: { name: Name; options: Parameters<Commands[Name]>[0] };
}[keyof Commands];

export async function runCommand(
  request: CommandRequest,
  context: CommandContext,
): Promise<boolean> {
  try {
    return await COMMANDS[request.name](request.options as never, context);
  } catch (error) {
    if (context.signal.aborted) return false;
    if (!(error instanceof Refusal)) context.services.platform.reportFault(error, request.name);
    const { message } = withoutParameters(error) as Error;
    context.terminal.note(`tcscan ${request.name}: ${message}`);
    return false;
  }
}
