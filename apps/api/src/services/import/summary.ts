import { WORN_CONDITIONS } from '../catalog/estimates';
import type { ConditionFit } from '../catalog/fit-ratios';
import { Tally, type FileReport, type ImportReport } from './report';

/** With more files than this, the summary has a line a format instead of a line a file. */
const FILES_LISTED = 40;
const STRAYS_LISTED = 10;

const digits = (count: number): string => count.toLocaleString('en');
const counted = (count: number, noun: string): string =>
  `${digits(count)} ${noun}${count === 1 ? '' : 's'}`;

function rowsOf(files: FileReport[]): string {
  const outcomes = new Tally();
  let [rows, imported] = [0, 0];
  for (const file of files) {
    rows += file.rows;
    imported += file.imported;
    for (const [reason, count] of file.skipped) outcomes.add(`skipped (${reason})`, count);
    outcomes.add('rejected', file.rejected);
  }
  const others = [...outcomes].map(([outcome, count]) => `${digits(count)} ${outcome}`);
  return [counted(rows, 'row'), `${digits(imported)} imported`, ...others].join(', ');
}

function fileLines({ files }: ImportReport): string[] {
  const read = files.filter(({ format, failed, rows }) => format && !(failed && rows === 0));
  if (read.length <= FILES_LISTED)
    return read.map((file) => `${file.name} (${file.format?.name}): ${rowsOf([file])}`);
  return [...Map.groupBy(read, ({ format }) => format?.name)].map(
    ([format, same]) => `${format} (${counted(same.length, 'file')}): ${rowsOf(same)}`,
  );
}

function strayLines(strays: string[], what: string): string[] {
  const rest = strays.length - STRAYS_LISTED;
  const listed = strays.slice(0, STRAYS_LISTED).map((stray) => `${what}: ${stray}`);
  return rest > 0 ? [...listed, `${what}: ${counted(rest, 'more file')}`] : listed;
}

function fitLine({ ratios: [, dear], pairs, error, errorAtNearMint }: ConditionFit): string {
  const percent = (share: number): string => `${Math.round(share * 100)}%`;
  const shares = WORN_CONDITIONS.map((worn, at) => `${worn} ${percent((dear[at] ?? 0) / 1000)}`);
  return (
    `Condition estimates now follow ${counted(pairs, 'pair')} of your prices: ${shares.join(', ')} of Near Mint, from $1 up. ` +
    `On pairs held out their median error is ${percent(error)}; the Near Mint price's is ${percent(errorAtNearMint)}.`
  );
}

export function summaryOf(report: ImportReport): string[] {
  const { catalog } = report;
  const about = (count: number, noun: string, rest: string): string[] =>
    count > 0 ? [`${counted(count, noun)} ${rest}`] : [];
  return [
    ...fileLines(report),
    ...strayLines(report.emptyFiles, 'Empty, so nothing changed'),
    ...strayLines(report.ignored, 'Ignored'),
    `Printings: ${digits(report.newPrintings)} new, ${digits(report.changedPrintings)} updated. ` +
      `Prices: ${digits(report.prices)}. Pictures stored: ${digits(report.storedPictures)}.`,
    ...about(
      report.joinedByNumber,
      'catalog row',
      'joined the only product with the same set, number and name.',
    ),
    ...about(
      report.ambiguousNumbers,
      'catalog row',
      'could not be matched to a product with certainty. Give each its tcgplayerId.',
    ),
    ...about(
      report.relabelled,
      'catalog row',
      'in another language took the language of the product whose prices it shows.',
    ),
    ...about(
      report.outrankedPrices,
      'stored price',
      'stayed current, being newer, dated or from a better source.',
    ),
    ...about(
      report.undatedPrices,
      'price',
      'had no date. Those show as "date unknown", add no history and replace no dated price; --date YYYY-MM-DD dates them.',
    ),
    ...about(report.distrustedGaps, 'row', 'came in files without any price, and erased none.'),
    ...(report.conditionFit ? [fitLine(report.conditionFit)] : []),
    ...about(
      report.placeholderPictures,
      'picture',
      'turned out to be a placeholder that unrelated cards share, which is not used.',
    ),
    ...about(report.failedPictures, 'picture', 'could not be read or fetched.'),
    ...[...report.waitingHosts].flatMap(([host, count]) =>
      about(
        count,
        'picture',
        `at ${host} not fetched. To allow that host, set PICTURE_HOSTS=${host} and import or sync again.`,
      ),
    ),
    `The catalog has ${counted(catalog.printings, 'printing')}; ${digits(catalog.withoutPicture)} without a picture can be scanned only by their printed name and number.`,
    ...about(report.failedFiles, 'file', 'failed.'),
  ];
}
