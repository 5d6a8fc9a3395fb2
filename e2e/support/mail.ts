import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string[];
  subject: string;
  text: string;
}

/** A real SMTP server on loopback. It files each message, since tests run in other processes. */
export async function startMailServer(): Promise<{
  url: string;
  dir: string;
  stop: () => Promise<void>;
}> {
  const dir = await mkdtemp(join(tmpdir(), 'tcscan-mail-'));
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      const path = join(dir, `${Date.now()}-${randomUUID()}`);
      await writeFile(
        path,
        JSON.stringify({ to: envelope.rcptTo.map(({ address }) => address), subject, text }),
      );
      await rename(path, `${path}.json`);
      done();
    },
  });
  server.on('error', () => undefined);
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));

  async function stop(): Promise<void> {
    await new Promise<void>((stopped) => server.close(stopped));
    await rm(dir, { recursive: true, force: true });
  }
  return { url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`, dir, stop };
}

/** Everything sent to an address so far, oldest first. */
export async function mailTo(address: string): Promise<Mail[]> {
  const dir = process.env.E2E_MAIL_DIR;
  const names = (await readdir(dir)).filter((name) => name.endsWith('.json')).sort();
  const all = await Promise.all(names.map((name) => readFile(join(dir, name), 'utf8')));
  return all.map((json): Mail => JSON.parse(json)).filter(({ to }) => to.includes(address));
}
