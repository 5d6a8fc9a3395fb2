import { hasAccess } from '@tcscan/contracts/account';
import { router } from 'expo-router';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, Segmented } from '@/components/ui';
import { useMoney } from '@/lib/money';
import { useUser } from '@/lib/session/session';
import { PointOfSale } from './deals/PointOfSale';
import { LotList } from './lots/LotList';
import { ShowList } from './shows/ShowList';
import { StockTool } from './stock/StockTool';

const TOOLS = { Lots: LotList, POS: PointOfSale, Stock: StockTool, Shows: ShowList };
type ToolName = keyof typeof TOOLS;
const OPTIONS = (Object.keys(TOOLS) as ToolName[]).map((value) => ({ value, label: value }));

export function VendorScreen(): ReactElement {
  const [tool, setTool] = useState<ToolName>('Lots');
  const Tool = TOOLS[tool];
  return (
    <Screen title="Vendor" subtitle={useMoney().note ?? undefined} scroll={false}>
      {hasAccess(useUser(), 'pro') ? (
        <>
          <Segmented
            label="Vendor tools"
            className="mx-4 mb-3"
            options={OPTIONS}
            value={tool}
            onChange={setTool}
          />
          <Tool />
        </>
      ) : (
        <EmptyState
          icon={StorefrontIcon}
          title="Vendor tools come with Pro"
          message="Any lots, deals, stock and shows that you recorded are kept."
        >
          <Button label="See plans" onPress={() => router.push('/plans')} />
        </EmptyState>
      )}
    </Screen>
  );
}
