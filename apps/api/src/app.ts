import { API_PREFIX } from '@tcscan/contracts/endpoint';
import { Elysia, type AnyElysia } from 'elysia';
import { PATHS } from './paths';
import { allowPreflight, ANY_ORIGIN } from './plugins/cross-origin';
import { answerUnknownPath, errorReply } from './plugins/error-reply';
import { mountRoutes } from './plugins/mount-routes';
import { describeRoutes } from './plugins/openapi';
import type { Route } from './plugins/route';
import { staticSite } from './plugins/static-site';
import { accountRoutes } from './routes/account';
import { collectionRoutes } from './routes/collection';
import { consoleRoutes } from './routes/console';
import { catalogRoutes } from './routes/catalog';
import { gradeRoutes } from './routes/grades';
import { communityRoutes } from './routes/community';
import { mediaRoutes } from './routes/media';
import { planRoutes } from './routes/plans';
import { sampleRoutes } from './routes/samples';
import { scanRoutes } from './routes/scans';
import { socialRoutes } from './routes/social';
import { systemRoutes } from './routes/system';
import { ticketRoutes } from './routes/tickets';
import { vendorRoutes } from './routes/vendor';
import type { Services } from './services';

/** Every call of the API. */
export function routeTable(services: Services): Route[] {
  return [
    accountRoutes,
    collectionRoutes,
    consoleRoutes,
    catalogRoutes,
    gradeRoutes,
    communityRoutes,
    mediaRoutes,
    planRoutes,
    sampleRoutes,
    scanRoutes,
    socialRoutes,
    systemRoutes,
    ticketRoutes,
    vendorRoutes,
  ].flatMap((routesOf) => routesOf(services));
}

export function createApp(services: Services): AnyElysia {
  const routes = routeTable(services);
  const consoleSite = staticSite('/console', PATHS.console);
  const appSite = staticSite('', PATHS.webApp);
  return new Elysia()
    .onError(({ code, error }) =>
      code === 'NOT_FOUND' ? answerUnknownPath() : errorReply(error, 'request', services.platform),
    )
    .headers({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' })
    .headers(ANY_ORIGIN)
    .options('/api/*', ({ request }) => allowPreflight(request))
    .use(mountRoutes(routes, services))
    .get(`${API_PREFIX}/openapi.json`, () => describeRoutes(routes))
    .get('/api/*', answerUnknownPath)
    .get('/console', ({ request }) => consoleSite(request))
    .get('/console/*', ({ request }) => consoleSite(request))
    .get('/*', ({ request }) => appSite(request));
}
