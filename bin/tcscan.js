#!/usr/bin/env node
// Users have only Node, so this hands the command to the Bun that was installed with the package.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const bun = createRequire(import.meta.url).resolve('bun/bin/bun.exe');
// A checkout has the source; the installed package has only the bundle.
const main = ['src/cli/main.ts', 'dist/main.js']
  .map((path) => fileURLToPath(new URL(`../apps/api/${path}`, import.meta.url)))
  .find(existsSync);

const child = spawn(bun, [main, ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TCSCAN_LAUNCHER_PID: String(process.pid) },
});
function stop(signal) {
  child.kill(signal);
  // One long statement of the embedded database keeps the child from hearing the signal.
  setTimeout(() => child.kill('SIGKILL'), 9000);
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
child.on('exit', (code) => process.exit(code ?? 1));

// npm passes a signal only to the shell that it started us from, which dies and leaves us behind.
if (process.env.npm_lifecycle_script?.includes('tcscan')) {
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && stop('SIGTERM'), 200);
}
