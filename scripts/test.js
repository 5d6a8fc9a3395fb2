// Every check, one after another. All of them run, so that one failure does not hide the next.
import { spawnSync } from 'node:child_process';

const { CI, REAL_DATA_DIR, TEST_DATABASE_URL } = process.env;
const isInstalled = (program) => !spawnSync(program, ['version'], { stdio: 'ignore' }).error;

// The suites that need more than npm installs. CI provides all of it but the outside data.
const skipped = [
  { suites: 'the API tests on Postgres', needs: 'TEST_DATABASE_URL', met: TEST_DATABASE_URL },
  {
    suites: 'two instances, tickets and tcscan move on S3',
    needs: 'TEST_DATABASE_URL, and weed (SeaweedFS) on PATH',
    met: TEST_DATABASE_URL && isInstalled('weed'),
  },
  { suites: 'the example proxy', needs: 'caddy on PATH', met: isInstalled('caddy') },
  {
    suites: 'real photos, feeds and collections',
    needs: 'REAL_DATA_DIR',
    met: REAL_DATA_DIR,
    outsideData: true,
  },
].filter(({ met }) => !met);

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
for (const { suites, needs } of skipped) console.log(`SKIPPED ${suites}: needs ${needs}`);
const passed = results.filter((result) => result.passed).length;
const forbiddenSkips = CI ? skipped.filter(({ outsideData }) => !outsideData).length : 0;
const failed = results.length - passed + forbiddenSkips;
console.log(
  `Steps: ${passed} passed, ${failed} failed, ${skipped.length - forbiddenSkips} skipped`,
);
process.exit(failed > 0 ? 1 : 0);
