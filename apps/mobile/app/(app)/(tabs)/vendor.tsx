import type { ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';

export default function Vendor(): ReactElement {
  return <Screen title="Vendor">{null}</Screen>;
}
