/** Work that has not ended by then is cut off. What was acknowledged is on disk already. */
const GRACE_MS = 7000;

/**
 * Aborts on Ctrl-C or a termination signal, and when the Node launcher was killed outright. If the
 * process is still there after the grace period, it exits with `exitCode`.
 */
export function stopSignal(exitCode: number): AbortSignal {
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop.abort());
  const launcher = Number(process.env.TCSCAN_LAUNCHER_PID);
  if (launcher) setInterval(() => process.ppid !== launcher && stop.abort(), 200).unref();
  stop.signal.onabort = () => setTimeout(() => process.exit(exitCode), GRACE_MS);
  return stop.signal;
}
