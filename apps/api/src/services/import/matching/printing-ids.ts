import type { Database } from '../../../db/database';
import { resolvePrintings } from '../../catalog/write/printings';
import type { Placed } from '../formats/format';
import type { FileReport } from '../report';

/** The rows whose printing exists, each with its present id. The others are rejected. */
export async function withPrintings<Row extends Placed<{ printingId: string }>>(
  db: Database,
  rows: Row[],
  report: FileReport,
): Promise<Row[]> {
  const printings = await resolvePrintings(
    db,
    rows.map(({ printingId }) => printingId),
  );
  return rows.flatMap((row) => {
    const printing = printings.get(row.printingId);
    if (printing) return { ...row, printingId: printing.id };
    report.awaitedIds.add(row.printingId);
    report.reject(row.place, `the catalog has no printing "${row.printingId}". Import it first.`);
    return [];
  });
}
