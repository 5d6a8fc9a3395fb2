import { OK } from '@tcscan/contracts/endpoint';
import { getRates } from '@tcscan/contracts/rates';
import { getHealth, getServerInfo } from '@tcscan/contracts/system';
import { sql } from 'drizzle-orm';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';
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
      socialProviders: settings.OIDC_PROVIDERS.map(({ name }) => name),
      codeDelivery: settings.SMTP_URL ? ('mail' as const) : ('log' as const),
    })),
    route(getRates, () => newestRates(db)),
  ];
}
