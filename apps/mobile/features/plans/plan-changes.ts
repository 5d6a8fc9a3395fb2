import { getMe, TIER_NAMES, type Tier, type User } from '@tcscan/contracts/account';
import { buyDemoTier } from '@tcscan/contracts/plans';
import { getServerInfo } from '@tcscan/contracts/system';
import { router } from 'expo-router';
import { confirm, showToast } from '@/components/ui';
import { api, keyOf, queryClient } from '@/lib/api';
import { setUser } from '@/lib/session/session';
import { billing, type Entitlement } from './billing';

const claim = ({ tier }: Entitlement): Promise<User> => api(buyDemoTier, { body: { tier } });

function apply(user: User): void {
  setUser(user);
  queryClient.setQueryData(keyOf(getMe), user);
  // Replies that were made for the former tier.
  void queryClient.invalidateQueries();
  showToast(`You're on the ${TIER_NAMES[user.tier]} plan`);
}

export async function subscribe(tier: Tier): Promise<void> {
  if ((await api(getServerInfo)).demo) return apply(await claim(await billing.purchase(tier)));
  const wantsTicket = await confirm({
    title: 'A support agent sets your plan',
    message: `The app takes no payment. Open a ticket, and an agent will move you to ${TIER_NAMES[tier]}.`,
    action: 'Open a ticket',
  });
  if (!wantsTicket) return;
  const subject = `Change my plan to ${TIER_NAMES[tier]}`;
  const body = `Please move my account to the ${TIER_NAMES[tier]} plan.`;
  router.push({ pathname: '/support/new', params: { subject, body } });
}

export async function restore(): Promise<void> {
  const entitlement = (await api(getServerInfo)).demo ? await billing.restore() : null;
  const user = await (entitlement ? claim(entitlement) : api(getMe));
  apply(user);
}
