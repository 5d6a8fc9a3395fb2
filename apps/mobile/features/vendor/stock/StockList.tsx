import { MAX_SEARCH_LENGTH } from '@tcscan/contracts/catalog';
import { listStock, type StockItem } from '@tcscan/contracts/stock';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { EmptyState, PagedList, TextField } from '@/components/ui';
import { CardRow, showCardDetail } from '@/features/cards/CardRow';
import { TYPING_PAUSE_MS } from '@/features/search/useSearchBox';
import { usePagedQuery } from '@/lib/api';
import { formatBooked } from '../amounts';
import { RowAmount } from '../parts';

/** Without `onPick`, a row opens Card detail. */
export function StockList({ onPick }: { onPick?: (item: StockItem) => void }): ReactElement {
  const [text, setText] = useState('');
  const [q] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  const stock = usePagedQuery(listStock, { query: { q } }, { keepPrevious: true, staleTime: 0 });

  function showDetail({ card }: StockItem): void {
    showCardDetail(card);
  }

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
        empty={
          <EmptyState
            icon={PackageIcon}
            title={q ? 'Nothing in stock matches' : 'No stock yet'}
            message={q ? 'Try fewer words.' : 'Accept a lot or record a buy to stock its cards.'}
          />
        }
        renderItem={(item) => (
          <CardRow
            card={item.card}
            detail={item.condition}
            onPress={() => (onPick ?? showDetail)(item)}
            priceNote={
              <RowAmount
                value={`${item.quantity.toLocaleString()} in stock`}
                note={`cost ${formatBooked(item.unitCost, item)} each`}
              />
            }
          />
        )}
      />
    </>
  );
}
