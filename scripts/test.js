// Every check. All of them run, so that one failure does not hide the next.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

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

// Most of these use one core, so they run side by side, the longest first.
const checks = [
  ['API on PGlite', apiTests, { TEST_DATABASE_URL: '' }],
  ...(TEST_DATABASE_URL ? [['API on Postgres', apiTests]] : []),
  ['Packages', 'npm test -w packages --if-present'],
  ['App in Jest, iOS and Android presets', 'npm test -w apps/mobile'],
  ['iOS and Android bundles', 'npm run export:native -w apps/mobile'],
  ['Types', 'npm run typecheck'],
  ['Lint', 'npm run lint'],
  ['Format', 'npm run format:check'],
];

/** Prints a step's output in one piece, when it ends. */
async function run([name, command, env]) {
  console.log(`Started ${name}`);
  const started = Date.now();
  const child = spawn(command, {
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...env },
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => output.push(chunk));
  const [status] = await once(child, 'close');
  console.log(`\n=== ${name}: ${command}\n\n${Buffer.concat(output)}`);
  return { name, passed: status === 0, seconds: Math.round((Date.now() - started) / 1000) };
}

const results = [
  await run(['Build', 'npm run build']),
  ...(await pLimit(Math.max(2, availableParallelism() - 1)).map(checks, run)),
  await run(['Browser', 'npm run test:e2e']),
];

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
process.exitCode = failed > 0 ? 1 : 0;
