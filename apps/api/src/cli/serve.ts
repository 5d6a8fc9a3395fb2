import { once } from 'node:events';
import { isIP } from 'node:net';
import { renderUnicodeCompact } from 'uqr';
import { Refusal } from '../errors';
import { startServer } from '../server';
import type { Settings } from '../settings';
import { readControlAddress } from './control-client';
import { acceptCommands } from './control-server';
import { tryLock, workDirOf } from './instance-lock';
import { localAddresses, localCertificate } from './local-certificate';
import { openLocked } from './open-locked';
import { stopSignal } from './stop-signal';
import type { Terminal } from './terminal';

export interface ServeOptions {
  demo: boolean;
  https: boolean;
  host?: string;
}

/** Time for a server that was just told to stop to let go of its folder. */
const HANDOVER_MS = 3000;

async function claimWorkDir(settings: Settings, terminal: Terminal): Promise<string> {
  const started = Date.now();
  let told = false;
  for (let slot = 0; ;) {
    const workDir = workDirOf(settings, slot);
    if (tryLock(workDir)) return workDir;
    const holder = await readControlAddress(workDir);
    if (holder?.serving && Date.now() - started > HANDOVER_MS) {
      if (!settings.DATABASE_URL) {
        const advice = 'Stop it, use another DATA_DIR, or set DATABASE_URL to run several.';
        throw new Refusal('conflict', `A server is already using ${settings.DATA_DIR}. ${advice}`);
      }
      slot++;
    } else if (holder && !holder.serving && !told) {
      terminal.note('Waiting for another tcscan command to finish…');
      told = true;
    }
    await Bun.sleep(100);
  }
}

export async function serve(
  { demo, https, host = https ? '0.0.0.0' : '127.0.0.1' }: ServeOptions,
  settings: Settings,
  terminal: Terminal,
): Promise<boolean> {
  if (https && !isIP(host))
    throw new Refusal('invalid', 'With --https, --host must be an IP address.');
  const workDir = await claimWorkDir(settings, terminal);
  const stopping = stopSignal(0);
  const stopped = once(stopping, 'abort');
  const { services, close } = await openLocked({ settings, workDir, demo });
  const address = https && host === '0.0.0.0' ? (localAddresses()[0] ?? '127.0.0.1') : host;
  const tls = https ? await localCertificate(settings.DATA_DIR, address) : undefined;
  const server = startServer(services, host, tls);
  const url = `${https ? 'https' : 'http'}://${isIP(address) === 6 ? `[${address}]` : address}:${server.port}`;
  if (https) settings.PUBLIC_URL ??= url;
  const stopAccepting = await acceptCommands(services, true, stopping);

  const announce = (): void => {
    if (https) {
      terminal.print(renderUnicodeCompact(url, { border: 2 }));
      terminal.print(
        "Point a phone on this network at the code, and accept this server's certificate once.",
      );
    }
    terminal.print(`Open the app at ${url} and the support console at ${url}/console`);
    if (demo) terminal.print('This is a demo: sample cards are loaded and plan changes are free.');
    if (!settings.SMTP_URL)
      terminal.print('No SMTP_URL is set, so sign-in codes are printed here.');
  };
  const warmUp = server.warmUp((done, total) =>
    terminal.progress('Indexing pictures', done, total),
  );
  await Promise.race([warmUp.then(announce), stopped]);

  await stopped;
  await Promise.all([server.stop(), stopAccepting()]);
  await close();
  return true;
}
