import { hasAccess } from '@tcscan/contracts/account';
import type { Access } from '@tcscan/contracts/endpoint';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { DotsThreeOutlineIcon } from 'phosphor-react-native/src/icons/DotsThreeOutline';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { Glyph } from '@/components/ui';
import { useUser } from '@/lib/session/session';

export interface Tab {
  name: string;
  label: string;
  icon: Glyph;
  access: Access;
}

const TABS: Tab[] = [
  { name: 'scan', label: 'Scan', icon: ScanIcon, access: 'user' },
  { name: 'collection', label: 'Collection', icon: CardsIcon, access: 'user' },
  { name: 'prices', label: 'Prices', icon: ChartLineUpIcon, access: 'user' },
  { name: 'vendor', label: 'Vendor', icon: StorefrontIcon, access: 'pro' },
  { name: 'community', label: 'Community', icon: ChatsCircleIcon, access: 'user' },
  { name: 'more', label: 'More', icon: DotsThreeOutlineIcon, access: 'user' },
];

export function useTabs(): Tab[] {
  const user = useUser();
  return TABS.filter((tab) => hasAccess(user, tab.access));
}

export const useTabBadges = create<Record<string, number>>(() => ({}));

/** Shows a count of unread things on a tab for as long as the caller is mounted. */
export function useTabBadge(tab: string, count: number): void {
  useEffect(() => {
    useTabBadges.setState({ [tab]: count });
    return () => useTabBadges.setState({ [tab]: 0 });
  }, [tab, count]);
}
