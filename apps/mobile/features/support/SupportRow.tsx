import { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
import type { ReactElement } from 'react';
import { Badge, Row } from '@/components/ui';
import { useUnreadTickets } from './unread';

export function SupportRow(): ReactElement {
  const unread = useUnreadTickets();
  return (
    <Row
      icon={LifebuoyIcon}
      title="Support"
      detail={unread > 0 ? 'Support has replied' : undefined}
      right={<Badge count={unread} />}
      href="/support"
    />
  );
}
