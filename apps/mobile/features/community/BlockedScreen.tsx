import { listBlocked, unblockUser } from '@tcscan/contracts/community';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, PagedList, Row } from '@/components/ui';
import { useApiMutation, usePagedQuery } from '@/lib/api';
import { COMMUNITY_READS } from './reads';

export function BlockedScreen(): ReactElement {
  const unblock = useApiMutation(unblockUser, { invalidates: COMMUNITY_READS });
  return (
    <Screen title="Blocked users" back="/more" scroll={false}>
      <PagedList
        query={usePagedQuery(listBlocked)}
        keyExtractor={({ id }) => id}
        empty={
          <EmptyState
            icon={ProhibitIcon}
            title="Nobody is blocked"
            message="Block someone from the menu on their post or comment."
          />
        }
        renderItem={({ id, displayName }) => (
          <Row
            title={displayName}
            right={
              <Button
                compact
                variant="outline"
                label="Unblock"
                aria-label={`Unblock ${displayName}`}
                onPress={() => unblock.mutate({ params: { id } })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
