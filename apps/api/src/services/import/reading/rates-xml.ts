import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { BadFile, type FileReport } from '../report';
import { MAX_JSON_BYTES } from './json';
import { columnKeyOf, Row } from './row';

interface Cube {
  time?: string;
  currency?: string;
  rate?: string;
  Cube?: Cube[];
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  isArray: (name) => name === 'Cube',
});

/** The European Central Bank's XML as rows like those of its CSV: a date, and a cell a currency. */
export async function* ratesXmlRows(path: string, report: FileReport): AsyncGenerator<Row> {
  const file = Bun.file(path);
  if (file.size > MAX_JSON_BYTES) throw new BadFile('it is too large to be a file of rates.');
  const xml = (await file.text()).trimStart();
  if (XMLValidator.validate(xml) !== true)
    throw new BadFile(
      'it is not whole XML: the file is cut off or damaged. Nothing in it was read.',
    );
  const { Envelope } = parser.parse(xml) as { Envelope?: Cube };
  for (const day of Envelope?.Cube?.flatMap((outer) => outer.Cube ?? []) ?? []) {
    const cells = new Map(
      day.Cube?.map(({ currency = '', rate }) => [columnKeyOf(currency), rate]),
    );
    cells.set('date', day.time);
    yield new Row(`day ${++report.rows}`, (key) => cells.get(key), { decimalPoint: true });
  }
}
