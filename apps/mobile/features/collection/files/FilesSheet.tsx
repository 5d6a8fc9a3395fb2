import { useMutation } from '@tanstack/react-query';
import { listImports, type PastImport } from '@tcscan/contracts/collection-files';
import { FileCsvIcon } from 'phosphor-react-native/src/icons/FileCsv';
import type { ReactElement } from 'react';
import { Button, confirm, Row, Section, Sheet, showError, Text } from '@/components/ui';
import { useApiQuery } from '@/lib/api';
import { messageOf } from '@/lib/errors';
import { countOf, formatDateTime } from '@/lib/format';
import { ExportButton } from './ExportButton';
import { previewImport, takeBackImport } from './importing';
import { ImportPreview } from './ImportPreview';

function PastImportRow({ past }: { past: PastImport }): ReactElement {
  const undo = useMutation({ mutationFn: takeBackImport, onError: showError });
  const cards = countOf(past.cardCount, 'card');

  async function askToUndo(): Promise<void> {
    const agreed = await confirm({
      title: `Remove the ${cards} of this import?`,
      message: 'Those that you have edited since go too. Your other cards stay.',
      action: 'Undo import',
      destructive: true,
    });
    if (agreed) undo.mutate(past.id);
  }

  return (
    <Row
      title={cards}
      detail={formatDateTime(past.importedAt)}
      right={
        <Button
          compact
          guardsSpot
          label="Undo"
          variant="outline"
          loading={undo.isPending}
          onPress={askToUndo}
        />
      }
    />
  );
}

export function FilesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const read = useMutation({ mutationFn: previewImport });
  const past = useApiQuery(listImports, undefined, { staleTime: 0 }).data?.items ?? [];
  if (read.data) return <ImportPreview preview={read.data} onBack={read.reset} onDone={onClose} />;
  return (
    <Sheet open onClose={onClose} title="Import and export">
      <Text variant="small" tone="soft">
        Import the CSV export of another app, or your own spreadsheet with columns such as Name, Set
        and Number. You see what it would add first.
      </Text>
      <Button
        label="Choose a CSV file"
        icon={FileCsvIcon}
        loading={read.isPending}
        onPress={() => read.mutate()}
      />
      {read.error && (
        <Text variant="small" tone="danger" role="alert">
          {messageOf(read.error)}
        </Text>
      )}
      <ExportButton />
      {past.length > 0 && (
        <Section title="Past imports">
          {past.map((one) => (
            <PastImportRow key={one.id} past={one} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
