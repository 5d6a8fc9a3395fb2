import {
  finishSocialSignIn,
  returnFromProvider,
  startSocialSignIn,
} from '@tcscan/contracts/social';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';

export function socialRoutes({ socialSignIn }: Services): Route[] {
  return [
    route(startSocialSignIn, ({ body }) => socialSignIn.start(body)),
    route(returnFromProvider, ({ request }) =>
      Response.redirect(socialSignIn.destinationOf(new URL(request.url))),
    ),
    route(finishSocialSignIn, ({ body, networkAddress }) =>
      socialSignIn.finish(body.attempt, body.answer, networkAddress),
    ),
  ];
}
