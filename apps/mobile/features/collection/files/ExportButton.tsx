import { useMutation } from '@tanstack/react-query';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactElement } from 'react';
import { Button, showError } from '@/components/ui';
import { shareCollection } from './export-collection';

export function ExportButton(): ReactElement {
  const share = useMutation({ mutationFn: shareCollection, onError: showError });
  return (
    <Button
      label="Export my collection"
      icon={ExportIcon}
      variant="outline"
      loading={share.isPending}
      onPress={() => share.mutate()}
    />
  );
}
