// Every check, one after another. All of them run, so that one failure does not hide the next.
import { spawnSync } from 'node:child_process';

const { TEST_DATABASE_URL } = process.env;
const apiTests = 'npm test -w apps/api';

const steps = [
  ['Lint', 'npm run lint'],
  ['Format', 'npm run format:check'],
  ['Types', 'npm run typecheck'],
  ['Build', 'npm run build'],
  ['Packages', 'npm test -w packages --if-present'],
  ['API on PGlite', apiTests, { TEST_DATABASE_URL: '' }],
  ...(TEST_DATABASE_URL ? [['API on Postgres', apiTests]] : []),
  ['App in Jest, iOS and Android presets', 'npm test -w apps/mobile'],
  ['iOS and Android bundles', 'npm run export:native -w apps/mobile'],
  ['Browser', 'npm run test:e2e'],
];

const results = steps.map(([name, command, env]) => {
  console.log(`\n=== ${name}: ${command}\n`);
  const started = Date.now();
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  return { name, passed: status === 0, seconds: Math.round((Date.now() - started) / 1000) };
});

console.log();
for (const { name, passed, seconds } of results) {
  console.log(`${passed ? 'ok    ' : 'FAILED'} ${name} (${seconds} s)`);
}
if (!TEST_DATABASE_URL) console.log('Set TEST_DATABASE_URL to run the API tests on Postgres too.');
const failed = results.filter(({ passed }) => !passed).length;
console.log(`Steps: ${results.length - failed} passed, ${failed} failed`);
process.exit(failed > 0 ? 1 : 0);
