import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';

export default function Community(): ReactElement {
  return <Screen title="Community">{null}</Screen>;
}
