import { hasAccess, type Session } from '@tcscan/contracts/account';
import type { Access } from '@tcscan/contracts/endpoint';
import { Refusal } from '../errors';
import { signInNeeded, type Sessions } from '../services/accounts/sessions';

/** The one check of session, tier and role. */
export async function admit(
  request: Request,
  access: Access,
  sessions: Sessions,
): Promise<Session | undefined> {
  if (access === 'public') return undefined;
  const token = request.headers.get('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw signInNeeded();
  const { user } = await sessions.resume(token);
  if (hasAccess(user, access)) return { token, user };
  if (access === 'agent') throw new Refusal('forbidden', 'Only support agents can do this.');
  const plan = access === 'pro' ? 'the Pro plan' : 'the Collector or Pro plan';
  throw new Refusal('tier_required', `This needs ${plan}.`);
}
