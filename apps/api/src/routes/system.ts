import { OK } from '@tcscan/contracts/endpoint';
import { getRates } from '@tcscan/contracts/rates';
import { getHealth, getPrivacy, getServerInfo } from '@tcscan/contracts/system';
import { sql } from 'drizzle-orm';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';
import { privacyPage } from '../services/accounts/privacy';
import { newestRates } from '../services/catalog/exchange-rates';

export function systemRoutes({ platform, scanner }: Services): Route[] {
  const { db, demo, settings } = platform;
  return [
    route(getHealth, async () => {
      scanner.requireReady();
      await db.rows(sql`SELECT 1`);
      return OK;
    }),
    route(getServerInfo, () => ({
      demo,
      diskFull: platform.disk.isFull(),
      socialProviders: settings.OIDC_PROVIDERS.map(({ name }) => name),
      codeDelivery: settings.SMTP_URL ? ('mail' as const) : ('log' as const),
    })),
    route(getPrivacy, () => privacyPage(settings)),
    route(getRates, () => newestRates(db)),
  ];
}
