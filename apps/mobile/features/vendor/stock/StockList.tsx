import { MAX_SEARCH_LENGTH } from '@tcscan/contracts/catalog';
import { listStock, type StockItem } from '@tcscan/contracts/stock';
import { valueOf } from '@tcscan/contracts/valuation';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { EmptyState, PagedList, TextField } from '@/components/ui';
import { CardRow } from '@/features/cards/CardRow';
import { joinFacts } from '@/features/cards/describe';
import {
  cardAsHeld,
  formatValue,
  stateOf,
  valueCautionOf,
  valueDateOf,
} from '@/features/cards/describe-copy';
import { TYPING_PAUSE_MS } from '@/features/search/useSearchBox';
import { usePagedQuery } from '@/lib/api';
import { useMoney } from '@/lib/money';
import { formatBooked } from '../amounts';
import { RowAmount } from '../parts';

export function StockRow({
  item,
  onPress,
}: {
  item: StockItem;
  onPress: () => void;
}): ReactElement {
  const money = useMoney();
  const { market } = valueOf(item, item, money);
  return (
    <CardRow
      card={cardAsHeld(item.card, item)}
      detail={joinFacts(stateOf(item), valueCautionOf(item, item), valueDateOf(item, item))}
      onPress={onPress}
      priceNote={
        <RowAmount
          value={`${item.quantity.toLocaleString()} in stock`}
          note={`cost ${formatBooked(item.unitCost, item)} each\nmarket ${formatValue(market, money)}`}
        />
      }
    />
  );
}

interface StockListProps {
  onPick: (item: StockItem) => void;
  /** Shown while nothing is searched for. */
  header?: ReactElement;
}

export function StockList({ onPick, header }: StockListProps): ReactElement {
  const [text, setText] = useState('');
  const [q] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  const stock = usePagedQuery(listStock, { query: { q } }, { keepPrevious: true, staleTime: 0 });
  return (
    <>
      <TextField
        label="Search stock"
        hideLabel
        placeholder="Search by name, set or number"
        className="mx-4 mb-2"
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PagedList
        query={stock}
        keyExtractor={({ id }) => id}
        header={q ? undefined : header}
        empty={
          <EmptyState
            icon={PackageIcon}
            title={q ? 'Nothing in stock matches' : 'No stock yet'}
            message={q ? 'Try fewer words.' : 'Accept a lot or record a buy to stock its cards.'}
          />
        }
        renderItem={(item) => <StockRow item={item} onPress={() => onPick(item)} />}
      />
    </>
  );
}
