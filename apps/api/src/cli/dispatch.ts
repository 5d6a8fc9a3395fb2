import type { Settings } from '../settings';
import type { CommandRequest } from './commands';
import { forwardCommand } from './control-client';
import { tryLock, workDirOf } from './instance-lock';
import { stopSignal } from './stop-signal';
import type { Terminal } from './terminal';

/** Runs a command here, or in the process that already has the data folder open. */
export async function dispatch(
  command: CommandRequest,
  settings: Settings,
  terminal: Terminal,
): Promise<boolean> {
  const workDir = workDirOf(settings);
  while (!tryLock(workDir)) {
    const succeeded = await forwardCommand(workDir, command, terminal);
    if (succeeded !== undefined) return succeeded;
    // The holder is starting or stopping.
    await Bun.sleep(100);
  }

  // Loaded late, because a forwarded command needs none of it.
  const { openLocked } = await import('./open-locked');
  const { acceptCommands } = await import('./control-server');
  const { runCommand } = await import('./commands');
  const signal = stopSignal(1);
  const { services, close } = await openLocked({ settings, workDir, demo: false });
  const stopAccepting = await acceptCommands(services, false, signal);
  const succeeded = await runCommand(command, { services, terminal, signal, cwd: process.cwd() });
  await stopAccepting();
  await close();
  return succeeded;
}
