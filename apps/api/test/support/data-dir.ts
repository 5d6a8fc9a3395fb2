import { cpSync } from 'node:fs';
import pg from 'pg';
import { openRuntime } from '../../src/runtime';
import { readSettings } from '../../src/settings';
import { scratchDir } from './scratch';

/** With it set, the same tests run on Postgres, each file in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

// Initialising PGlite takes seconds and copying its folder does not.
let template: Promise<string>;
async function makeTemplate() {
  const DATA_DIR = scratchDir();
  const settings = readSettings({ DATA_DIR });
  await (await openRuntime({ settings, workDir: scratchDir(), demo: false })).close();
  return DATA_DIR;
}

/** The environment of a new, empty installation. */
export async function freshInstallation() {
  const DATA_DIR = scratchDir();
  if (!POSTGRES_URL) {
    cpSync(await (template ??= makeTemplate()), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR, DATABASE_URL: '' }, drop: async () => undefined };
  }
  const name = `tcscan_test_${crypto.randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href },
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
