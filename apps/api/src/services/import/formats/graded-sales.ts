import { gradesGivenBy, GRADING_COMPANIES } from '@tcscan/contracts/cards';
import { writeStep } from '../../catalog/write/batches';
import { salesWriter, type SaleRow } from '../../catalog/write/sales';
import { withPrintings } from '../matching/printing-ids';
import { requireDollars } from '../reading/currency';
import { notInFuture } from '../reading/dates';
import type { Row } from '../reading/row';
import { BadRow } from '../report';
import { readBatches, type Format } from './format';

function readSale(row: Row): SaleRow {
  requireDollars(row);
  const written = row.required('company');
  const company = GRADING_COMPANIES.find((name) => name === written.toUpperCase());
  if (!company)
    throw new BadRow(`company: "${written}" is not one of ${GRADING_COMPANIES.join(', ')}.`);
  const grade = row.present('grade', row.number('grade'));
  if (!gradesGivenBy(company).includes(grade))
    throw new BadRow(`grade: ${company} gives no grade of ${grade}.`);
  return {
    printingId: row.required('printingId'),
    variant: row.text('variant') || null,
    company,
    grade,
    soldPrice: row.present('soldPrice', row.dollars('soldPrice')),
    soldAt: notInFuture(row.present('soldAt', row.day('soldAt'))),
  };
}

export const gradedSalesFormat: Format = {
  name: 'graded sales',
  columns: ['printingId', 'company', 'grade', 'soldPrice', 'soldAt'],
  amounts: ['soldPrice'],
  dateColumn: 'soldAt',
  preview(row) {
    readSale(row);
    return null;
  },
  async load(file, run) {
    const { db } = run;
    const write = salesWriter(db, await run.originOf(file.report));
    for await (const batch of readBatches(file, readSale))
      await writeStep(db, async () => write(await withPrintings(db, batch, file.report)));
  },
};
