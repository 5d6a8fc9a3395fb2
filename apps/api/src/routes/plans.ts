import { buyDemoTier, getTerms } from '@tcscan/contracts/plans';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';
import { termsPage } from '../services/accounts/terms';

export function planRoutes({ platform, users }: Services): Route[] {
  return [
    route(buyDemoTier, ({ user, body }) => users.buyDemoTier(user.id, body.tier)),
    route(getTerms, () => termsPage(platform.settings)),
  ];
}
