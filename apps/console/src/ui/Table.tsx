import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

interface TableProps<Row> {
  label: string;
  rows: Row[];
  columns: { title: string; figure?: boolean; cell: (row: Row) => ReactNode }[];
}

export function Table<Row>({ label, rows, columns }: TableProps<Row>): ReactElement {
  return (
    <div role="group" aria-label={label} tabIndex={0} className="shrink-0 overflow-x-auto">
      <table className="w-full">
        <thead>
          <tr className="border-b">
            {columns.map(({ title, figure }) => (
              <th
                key={title}
                className={clsx(
                  'label py-2 pr-4 font-normal last:pr-0',
                  figure ? 'text-right' : 'text-left',
                )}
              >
                {title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={index} className="border-b">
              {columns.map(({ title, figure, cell }) => (
                <td
                  key={title}
                  className={clsx(
                    'py-2 pr-4 last:pr-0',
                    figure && 'text-right font-mono text-[13px]',
                  )}
                >
                  {cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
