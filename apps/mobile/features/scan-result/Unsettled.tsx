import type { ScanFailure } from '@tcscan/contracts/scan';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { CardFrame } from '@/features/cards/CardArt';
import {
  removeScanned,
  retryPhoto,
  scanIdOf,
  settle,
  useScanPhoto,
  useUpload,
  type Scanned,
} from '@/features/scanned';
import { CardSearchSheet } from '@/features/search/CardSearchSheet';
import { ReportScanButton } from '@/features/support/ReportButton';
import { useOnline } from '@/lib/online';
import { useServerInfo } from '@/lib/server-info';
import { CAPPED } from './ResultSummary';

const NOT_RECOGNIZED = 'Card not recognized – try better lighting or search manually';

const REASONS: Record<ScanFailure, string> = {
  blurred: 'The photo is blurred. Move back a little, zoom in and hold still.',
  glare: 'Glare hides the card. Tilt it away from the light.',
  dark: 'The photo is too dark. Turn on the torch or find more light.',
  'no-card': 'No card was in view. Fit the whole card inside the corners.',
  'unknown-card': 'This card may not be in the catalog yet.',
};

export const DEMO_LIMIT =
  'This demo knows only its sample cards. To scan real ones, load a catalog with “tcscan import” or “tcscan sync”.';

interface NoticeProps {
  record: Scanned;
  title: string;
  message: string;
  children: ReactNode;
}

/** The user's own photo beside what became of it. */
function Notice({ record, title, message, children }: NoticeProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <CardFrame uri={useScanPhoto(record)} width={52} label="Your photo" />
        <View role="alert" className="flex-1 gap-0.5">
          <Text variant="name" {...CAPPED}>
            {title}
          </Text>
          <Text variant="caption" {...CAPPED}>
            {message}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">{children}</View>
    </View>
  );
}

function DiscardButton({ record }: { record: Scanned }): ReactElement {
  return (
    <Button
      compact
      guardsSpot
      label="Discard"
      variant="outline"
      onPress={() => removeScanned([record.key])}
    />
  );
}

/** A photo that the server has not answered. */
export function WaitingNotice({ record }: { record: Scanned }): ReactElement {
  const upload = useUpload(record.key);
  const online = useOnline();
  const sending = upload?.state === 'sending';
  const kept = 'The photo is kept, and is sent by itself';
  return (
    <Notice
      record={record}
      title={
        sending
          ? `Sending… ${Math.round(upload.progress * 100)}%`
          : online
            ? 'Not sent yet'
            : "You're offline"
      }
      message={
        online
          ? `${upload?.reason ?? ''} ${kept}.`.trim()
          : `Scanning needs a connection. ${kept} when you have one.`
      }
    >
      <Button
        compact
        label="Retry"
        className="grow"

        onPress={() => retryPhoto(record.key)}
      />
      <DiscardButton record={record} />
    </Notice>
  );
}

interface UnrecognizedNoticeProps {
  record: Scanned;
  /** Follows the reason, such as which game was searched. */
  remark?: string;
  /** Offers to report the scan, which leads to another screen. */
  reportable?: boolean;
}

export function UnrecognizedNotice({
  record,
  remark,
  reportable,
}: UnrecognizedNoticeProps): ReactElement {
  const [searching, setSearching] = useState(false);
  const demo = useServerInfo()?.demo;
  const failure = record.failure ?? 'unknown-card';
  const reason = record.refusal ?? REASONS[failure];
  // Glare or blur may be blamed for a real card too, which the demo could never name.
  const message = record.severalCards
    ? ['Several cards are in view, and none is in the middle.']
    : !demo
      ? [reason]
      : failure === 'unknown-card'
        ? [DEMO_LIMIT]
        : [reason, DEMO_LIMIT];
  return (
    <Notice record={record} title={NOT_RECOGNIZED} message={[...message, remark].join(' ').trim()}>
      <Button
        compact
        label="Search manually"
        icon={MagnifyingGlassIcon}
        className="grow"
        onPress={() => setSearching(true)}
      />
      {!record.removed && <DiscardButton record={record} />}
      {reportable && record.inHistory && (
        <ReportScanButton variant="outline" scanId={scanIdOf(record)} />
      )}
      <CardSearchSheet
        title="Search"
        open={searching}
        onClose={() => setSearching(false)}
        onPick={(choice) => settle(record.key, choice)}
      />
    </Notice>
  );
}
