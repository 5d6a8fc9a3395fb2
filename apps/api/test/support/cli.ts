import { join } from 'node:path';
import { until } from './until';

const MAIN = join(import.meta.dir, '../../src/cli/main.ts');

function spawnCli(args: string[], env: Record<string, string>, cwd?: string) {
  const child = Bun.spawn([process.execPath, MAIN, ...args], {
    cwd,
    env: { ...process.env, SCAN_WORKERS: '1', ...env },
    stdout: 'pipe',
    stderr: 'pipe',
  });
  const output = { stdout: '', stderr: '' };
  const drained = (['stdout', 'stderr'] as const).map(async (name) => {
    for await (const text of child[name].pipeThrough(new TextDecoderStream())) output[name] += text;
  });
  const ended = Promise.all([child.exited, ...drained]).then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

/** Runs `tcscan` to its end. */
export const tcscan = (args: string[], env: Record<string, string>, cwd?: string) =>
  spawnCli(args, env, cwd).ended;

/** Runs `tcscan serve` in a process of its own, and resolves once it can scan. */
export async function serveInProcess(env: Record<string, string>, flags: string[] = []) {
  const { child, output, ended } = spawnCli(['serve', ...flags], { PORT: '0', ...env });
  const url = await until(() => {
    if (child.exitCode !== null) throw new Error(`The server exited: ${output.stderr}`);
    return output.stdout.match(/Open the app at (\S+)/)?.[1];
  }, 110_000);
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
  return { url, pid: child.pid, output, stop };
}

export const tokenOf = async (email: string, env: Record<string, string>, flags: string[] = []) =>
  (await tcscan(['user', email, '--print-token', ...flags], env)).stdout.trim();
