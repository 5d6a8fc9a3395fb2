import { useMutation } from '@tanstack/react-query';
import type { ImportedEntry, LineNote } from '@tcscan/contracts/collection-files';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, List, Segmented, Sheet, showError, Text } from '@/components/ui';
import { CardRow } from '@/features/cards/CardRow';
import { joinFacts } from '@/features/cards/describe';
import { cardAsHeld, stateOf } from '@/features/cards/describe-copy';
import { messageOf } from '@/lib/errors';
import { countOf } from '@/lib/format';
import { formatAmount } from '@/lib/money';
import { shareTextFile } from '@/lib/share-file';
import { runImport, type Preview } from './importing';

function EntryLine({ entry }: { entry: ImportedEntry }): ReactElement {
  const { card, quantity, binder, purchasePrice: paid } = entry;
  return (
    <CardRow
      card={cardAsHeld(card, entry)}
      detail={joinFacts(stateOf(entry), quantity > 1 && `×${quantity}`, binder)}
      priceNote={paid && `paid ${formatAmount(paid.amount, paid.currency)}`}
    />
  );
}

function NoteLine({ note }: { note: LineNote }): ReactElement {
  return (
    <View className="gap-0.5 border-b border-rule py-2">
      <Text variant="label">Line {note.line}</Text>
      <Text variant="small">{note.reason}</Text>
    </View>
  );
}

function saveNotes(notes: LineNote[]): void {
  const text = notes.map(({ line, reason }) => `Line ${line}: ${reason}\n`).join('');
  shareTextFile('import-problems.txt', text).catch(showError);
}

interface ImportPreviewProps {
  preview: Preview;
  onBack: () => void;
  onDone: () => void;
}

export function ImportPreview({ preview, onBack, onDone }: ImportPreviewProps): ReactElement {
  const {
    added,
    cardCount,
    unmatched,
    warnings,
    fields,
    currency,
    preview: first,
  } = preview.result;
  const importing = useMutation({ mutationFn: runImport, onSuccess: onDone });
  const notes = [...unmatched, ...warnings];
  const [showsNotes, setShowsNotes] = useState(added === 0);
  const tabs = [
    { value: false, label: `Rows to add (${added.toLocaleString()})` },
    { value: true, label: `Problems (${notes.length.toLocaleString()})` },
  ];

  const header = (
    <View className="gap-2 pb-2">
      <Text variant="strong">{countOf(cardCount, 'card')} to add</Text>
      {unmatched.length > 0 && (
        <Text tone="loss">{countOf(unmatched.length, 'row')} will be left out.</Text>
      )}
      <Text variant="caption">
        Read from the file: {fields.join(', ')}.
        {fields.includes('purchase price') && ` A price that names no currency is in ${currency}.`}{' '}
        Cards that you have already are added again.
      </Text>
      {notes.length > 0 && (
        <Segmented label="Rows" options={tabs} value={showsNotes} onChange={setShowsNotes} />
      )}
      {showsNotes && notes.length > 0 && (
        <Button compact label="Save this list" variant="outline" onPress={() => saveNotes(notes)} />
      )}
    </View>
  );
  const more = added - first.length;

  return (
    <Sheet
      open
      onClose={onBack}
      title="Import preview"
      scroll={false}
      footer={
        <>
          {importing.error && (
            <Text variant="small" tone="danger" role="alert">
              {messageOf(importing.error)}
            </Text>
          )}
          <Button
            label={`Import ${countOf(cardCount, 'card')}`}
            disabled={added === 0}
            loading={importing.isPending}
            onPress={() => importing.mutate(preview)}
          />
        </>
      }
    >
      <List<LineNote | ImportedEntry>
        data={showsNotes ? notes : first}
        ListHeaderComponent={header}
        ListFooterComponent={
          !showsNotes && more > 0 ? (
            <Text variant="caption" className="py-3">
              And {countOf(more, 'more row')}.
            </Text>
          ) : null
        }
        renderItem={(row) =>
          'reason' in row ? <NoteLine note={row} /> : <EntryLine entry={row} />
        }
      />
    </Sheet>
  );
}
