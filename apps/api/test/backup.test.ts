import { expect, test } from 'bun:test';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { deleteAccount } from '@tcscan/contracts/account';
import { createClient } from '@tcscan/contracts/client';
import { createTicket } from '@tcscan/contracts/tickets';
import * as tar from 'tar';
import { serveInProcess, tcscan, tokenOf } from './support/cli';
import { freshInstallation, POSTGRES_URL } from './support/data-dir';
import { scratchDir } from './support/scratch';
import { until } from './support/until';

async function contentOf(archive: string) {
  const cwd = scratchDir();
  await tar.extract({ file: archive, cwd });
  return readdirSync(cwd, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => {
      const bytes = readFileSync(join(parentPath, name));
      return name.endsWith('.gz') ? gunzipSync(bytes) : bytes;
    })
    .join('\n');
}

if (!POSTGRES_URL)
  test('a backup holds no token and nothing of a deleted account, and a killed one leaves no draft', async () => {
    const { env } = await freshInstallation();
    const server = await serveInProcess(env);
    const tokens = {
      staying: await tokenOf('staying@example.com', env),
      leaving: await tokenOf('leaving@example.com', env),
    };
    const callerOf = (token: string) => createClient({ baseUrl: server.url, token: () => token });
    for (const [name, token] of Object.entries(tokens))
      await callerOf(token)(createTicket, { body: { subject: 'Hello', body: `${name}words` } });
    await callerOf(tokens.leaving)(deleteAccount, { body: { confirmation: 'DELETE' } });

    const archive = join(scratchDir(), 'backup.tgz');
    expect(await tcscan(['backup', archive], env)).toMatchObject({ code: 0 });
    const content = await contentOf(archive);
    const texts = ['staying@', 'stayingwords', 'leaving@', 'leavingword', ...Object.values(tokens)];
    expect(texts.filter((text) => content.includes(text))).toEqual(['staying@', 'stayingwords']);

    const drafts = () => readdirSync(env.DATA_DIR).filter((name) => name.startsWith('draft-'));
    const cutShort = tcscan(['backup', join(dirname(archive), 'cut.tgz')], env);
    await until(() => drafts().length > 0);
    await Promise.all([server.stop('SIGKILL'), cutShort]);
    await tokenOf('staying@example.com', env);
    expect([drafts(), readdirSync(dirname(archive))]).toEqual([[], ['backup.tgz']]);
  }, 240_000);
