import {
  deleteAccount,
  getMe,
  requestCode,
  signOut,
  updateMe,
  verifyCode,
} from '@tcscan/contracts/account';
import { OK } from '@tcscan/contracts/endpoint';
import { route, type Route } from '../plugins/route';
import type { Services } from '../services';

export function accountRoutes({
  accountDeletion,
  blocks,
  codeSignIn,
  sessions,
  users,
}: Services): Route[] {
  return [
    route(requestCode, ({ body, networkAddress }) =>
      codeSignIn.request(body.email, networkAddress).then(() => OK),
    ),
    route(verifyCode, ({ body, networkAddress }) =>
      codeSignIn.verify(body.email, body.code, networkAddress),
    ),
    route(signOut, ({ token }) => sessions.close(token).then(() => OK)),
    route(getMe, async ({ user }) => ({ ...user, blockedUserIds: await blocks.idsOf(user.id) })),
    route(updateMe, ({ user, body }) => users.updateSettings(user.id, body)),
    route(deleteAccount, ({ user }) => accountDeletion.delete(user).then(() => OK)),
  ];
}
