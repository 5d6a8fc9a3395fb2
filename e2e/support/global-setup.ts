import { existsSync } from 'node:fs';
import { startMailServer } from './mail';
import { startServer } from './server';

export default async function setUp(): Promise<() => Promise<void>> {
  if (!existsSync(new URL('../../apps/mobile/dist/index.html', import.meta.url)))
    throw new Error('The web app is not built. Run `npm run build` first.');
  const mail = await startMailServer();
  const server = await startServer(['--demo'], { SMTP_URL: mail.url });
  Object.assign(process.env, {
    E2E_URL: server.url,
    E2E_DATA_DIR: server.dataDir,
    E2E_MAIL_DIR: mail.dir,
  });
  return async () => {
    await server.stop();
    await mail.stop();
  };
}
