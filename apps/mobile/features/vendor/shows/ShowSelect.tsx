import { listShows } from '@tcscan/contracts/shows';
import type { ReactElement } from 'react';
import { Select } from '@/components/ui';
import { useApiQuery } from '@/lib/api';
import { useVendorSelection, type NamedShow } from '../selection';

const ACTIVE = { query: { status: 'active', limit: 200 } } as const;

export function selectShow(show: NamedShow | undefined): void {
  useVendorSelection.setState({ show: show ? { id: show.id, name: show.name } : null });
}

/** The show that new deals belong to, and those that it could be. A closed one drops out. */
export function useShowChoice(): { show: NamedShow | undefined; choices: NamedShow[] } {
  const selected = useVendorSelection((selection) => selection.show);
  const { data, isSuccess, isFetching } = useApiQuery(listShows, ACTIVE);
  const active = data?.items ?? [];
  const listed = active.find(({ id }) => id === selected?.id);
  if (listed || !selected || (isSuccess && !isFetching)) return { show: listed, choices: active };
  // Only a fresh list can tell that the selected show has closed.
  return { show: selected, choices: [selected, ...active] };
}

/** Nothing while there is no active show. */
export function ShowSelect(): ReactElement | null {
  const { show, choices } = useShowChoice();
  if (choices.length === 0) return null;
  return (
    <Select
      chip
      label="Show"
      className="max-w-full self-start"
      options={[
        { value: undefined, label: 'Not at a show' },
        ...choices.map(({ id, name }) => ({ value: id, label: `At ${name}` })),
      ]}
      value={show?.id}
      onChange={(chosen) => selectShow(choices.find(({ id }) => id === chosen))}
    />
  );
}
