import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchDir } from './scratch';
import { until } from './until';

export const WEED = Bun.which('weed');

/** Ports from below the ephemeral range, which nothing takes before SeaweedFS binds them. */
function freePorts(count: number) {
  const ports = [];
  for (let port = 20_000 + (process.pid % 500) * 20; ports.length < count; port++) {
    try {
      Bun.listen({ hostname: '127.0.0.1', port, socket: { data() {} } }).stop(true);
      ports.push(port);
    } catch {
      // In use; try the next.
    }
  }
  return ports;
}

/** A real S3-compatible store on loopback, with one bucket. */
export async function startSeaweed() {
  const dir = scratchDir();
  const credentials = { accessKey: 'test', secretKey: crypto.randomUUID() };
  const identity = {
    name: 'test',
    credentials: [credentials],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(join(dir, 's3.json'), JSON.stringify({ identities: [identity] }));
  const names = ['s3', 'filer', 'master', 'volume'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = freePorts(names.length);
  const weed = Bun.spawn(
    [
      WEED,
      'server',
      '-s3',
      '-ip=127.0.0.1',
      `-dir=${dir}`,
      '-s3.config=s3.json',
      '-s3.port.iceberg=0',
      '-master.telemetry=false',
      '-master.raftHashicorp',
      '-master.electionTimeout=1s',
      '-master.volumeSizeLimitMB=64',
      '-volume.minFreeSpace=0',
      `-s3.localSocket=${dir}/s3.sock`,
      `-filer.localSocket=${dir}/filer.sock`,
      ...names.map((name, at) => `-${name}=${ports[at]}`),
    ],
    { cwd: dir, stdout: 'ignore', stderr: 'ignore' },
  );
  const env = {
    S3_ENDPOINT: `http://127.0.0.1:${ports[0]}`,
    S3_BUCKET: 'cards',
    S3_ACCESS_KEY_ID: credentials.accessKey,
    S3_SECRET_ACCESS_KEY: credentials.secretKey,
  };
  const bucket = new Bun.S3Client({
    endpoint: env.S3_ENDPOINT,
    bucket: env.S3_BUCKET,
    accessKeyId: credentials.accessKey,
    secretAccessKey: credentials.secretKey,
  });
  // An administrator's first upload creates the bucket.
  await until(() => bucket.write('ready', 'yes', { retry: 0 }).catch(() => 0), 100_000);
  return { env, bucket, stop: () => (weed.kill('SIGKILL'), weed.exited) };
}
