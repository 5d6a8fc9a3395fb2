// `expo export` with no call to Expo's servers, in a form that also works in Windows' shell.
const { spawnSync } = require('node:child_process');

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
process.exit(status ?? 1);
