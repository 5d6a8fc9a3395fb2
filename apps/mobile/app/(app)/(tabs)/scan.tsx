import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';

export default function Scan(): ReactElement {
  return <Screen title="Scan">{null}</Screen>;
}
