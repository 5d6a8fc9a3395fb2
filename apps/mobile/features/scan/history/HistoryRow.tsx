import { copyFromSeen } from '@tcscan/contracts/copy';
import { verdictOf, type ScanRecord } from '@tcscan/contracts/scan';
import { valueOf } from '@tcscan/contracts/valuation';
import { router } from 'expo-router';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { IconButton, showToast } from '@/components/ui';
import { CardArt, CardFrame } from '@/features/cards/CardArt';
import { joinFacts, placeOf } from '@/features/cards/describe';
import { formatValue } from '@/features/cards/describe-copy';
import { copyFactsOf, priceNoteOf } from '@/features/scan-result/describe-record';
import { ScanRow } from '@/features/scan-result/ScanRow';
import { deleteFromHistory } from '@/features/scanned';
import { formatAgo } from '@/lib/format';
import { useMoney } from '@/lib/money';

export function HistoryRow({
  scan,
  onCorrect,
}: {
  scan: ScanRecord;
  onCorrect: () => void;
}): ReactElement {
  const { id, card, seen, corrections } = scan;
  const money = useMoney();
  const when = formatAgo(scan.createdAt);
  const remove = (
    <IconButton
      icon={TrashIcon}
      guardsSpot
      label={`Delete scan of ${card?.name ?? 'an unknown card'}`}
      onPress={() => showToast('Scan deleted', { undo: deleteFromHistory(scan) })}
    />
  );
  if (!card)
    return (
      <ScanRow
        art={<CardFrame uri={scan.photoUrl} width={44} />}
        title={verdictOf([scan]) === 'picker' ? 'No card chosen' : 'Not recognized'}
        lines={[joinFacts('Tap to say which card it is', when)]}
        onPress={onCorrect}
      >
        {remove}
      </ScanRow>
    );
  const copy = { ...copyFromSeen(card, seen), ...corrections };
  const params = { id: card.id, scanId: id, condition: copy.condition };
  return (
    <ScanRow
      art={<CardArt card={card} />}
      title={card.name}
      figure={formatValue(valueOf(scan, copy, money).market, money)}
      lines={[
        joinFacts(placeOf(card), card.sample && 'Sample'),
        joinFacts(copyFactsOf(card, copy), when),
      ]}
      note={priceNoteOf({ ...scan, card }, copy)}
      onPress={() => router.push({ pathname: '/card/[id]', params })}
    >
      <IconButton
        icon={PencilSimpleIcon}
        label={`Correct scan of ${card.name}`}
        onPress={onCorrect}
      />
      {remove}
    </ScanRow>
  );
}
