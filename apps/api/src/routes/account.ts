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

export function accountRoutes({ accountDeletion, blocks, signIn, users }: Services): Route[] {
  return [
    route(requestCode, ({ body, networkAddress }) =>
      signIn.requestCode(body.email, networkAddress).then(() => OK),
    ),
    route(verifyCode, ({ body }) => signIn.verifyCode(body.email, body.code)),
    route(signOut, ({ token }) => signIn.signOut(token).then(() => OK)),
    route(getMe, async ({ user }) => ({ ...user, blockedUserIds: await blocks.idsOf(user.id) })),
    route(updateMe, ({ user, body }) => users.updateSettings(user.id, body)),
    route(deleteAccount, ({ user }) => accountDeletion.delete(user).then(() => OK)),
  ];
}
