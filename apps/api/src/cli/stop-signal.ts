/** Aborts on Ctrl-C or a termination signal, and when the Node launcher was killed outright. */
export function stopSignal(): AbortSignal {
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop.abort());
  const launcher = Number(process.env.TCSCAN_LAUNCHER_PID);
  if (launcher) setInterval(() => process.ppid !== launcher && stop.abort(), 200).unref();
  return stop.signal;
}
