import { TIER_NAMES } from '@tcscan/contracts/account';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { WaitingChanges } from '@/components/shell/WaitingChanges';
import { Row, Section } from '@/components/ui';
import { DeleteAccountRow } from '@/features/account/DeleteAccountRow';
import { DisplayNameRow } from '@/features/account/DisplayNameRow';
import { PrivacyRow } from '@/features/account/PrivacyRow';
import { signOut } from '@/features/account/sign-out';
import { CurrencySetting } from '@/features/prices/CurrencySetting';
import { SupportRow } from '@/features/support/SupportRow';
import { BuyPercentSetting } from '@/features/vendor/BuyPercentSetting';
import { useOutbox } from '@/lib/outbox';
import { useUser } from '@/lib/session/session';

export function MoreScreen(): ReactElement {
  const user = useUser();
  const { writes } = useOutbox();
  return (
    <Screen title="More" subtitle={user.email}>
      <WaitingChanges writes={writes.filter(({ lane }) => lane === 'edits')} />
      <Section title="Cards">
        <Row icon={ClockCounterClockwiseIcon} title="Scan history" href="/scans" />
        <Row icon={SealCheckIcon} title="Past grades" href="/grades" />
        <Row icon={HeartIcon} title="Wishlist" href="/wishlist" />
        <Row icon={ArrowsLeftRightIcon} title="Trade check" href="/trade" />
      </Section>
      <Section title="Help">
        <SupportRow />
      </Section>
      <Section title="Settings">
        <CurrencySetting />
        <BuyPercentSetting />
      </Section>
      <Section title="Community">
        <DisplayNameRow />
        <Row icon={ProhibitIcon} title="Blocked users" href="/blocked" />
      </Section>
      <Section title="Account">
        <Row
          icon={CrownSimpleIcon}
          title="Plans"
          detail={`You're on ${TIER_NAMES[user.tier]}`}
          href="/plans"
        />
        <PrivacyRow />
        <Row icon={SignOutIcon} title="Sign out" onPress={signOut} />
        <DeleteAccountRow />
      </Section>
    </Screen>
  );
}
