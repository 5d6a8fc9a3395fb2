import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';

export default function Collection(): ReactElement {
  return <Screen title="Collection">{null}</Screen>;
}
