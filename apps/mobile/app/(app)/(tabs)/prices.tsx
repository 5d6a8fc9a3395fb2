import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';

export default function Prices(): ReactElement {
  return <Screen title="Prices">{null}</Screen>;
}
