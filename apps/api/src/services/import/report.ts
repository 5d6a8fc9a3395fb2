import type { ConditionFit } from '../catalog/fit-ratios';
import type { Format } from './formats/format';

/** Past this, a file's problems are only counted: they are surely all alike. */
const PROBLEMS_SHOWN_PER_FILE = 200;

export interface ImportObserver {
  problem(line: string): void;
  progress(label: string, done: number, total: number): void;
  /** The cards and prices can be used, and only pictures are still to come. */
  pricesIn?(report: ImportReport): void;
}

/** A reason to leave one row out. The message is for the operator. */
export class BadRow extends Error {}

/** A reason why a file cannot be read, or not to its end. */
export class BadFile extends Error {}

export class Tally extends Map<string, number> {
  add(what: string, count = 1): void {
    if (count > 0) this.set(what, (this.get(what) ?? 0) + count);
  }

  get total(): number {
    return this.values().reduce((sum, count) => sum + count, 0);
  }
}

/** What became of one file. Each row is imported, skipped for a reason, or rejected. */
export class FileReport {
  format?: Format;
  /** Its row in `source_files`, once it has brought a price or a sale. */
  id?: number;
  /** The day of prices whose rows name none. */
  date: string | null = null;
  rows = 0;
  rejected = 0;
  readonly skipped = new Tally();
  /** Why it could not be read, or not to its end. */
  failed?: string;
  /** Printings that its rows name and the catalog lacks. */
  readonly awaitedIds = new Set<string>();
  /** Some rows, which carry no id, describe cards that the catalog lacks. */
  awaitsCards = false;
  /** The names of the sealed goods that it lists, by group. They hint at the set's name. */
  sealedNames: Record<number, string[] | undefined> = {};
  private problems = 0;

  constructor(
    readonly name: string,
    private readonly observer: ImportObserver,
    /** Its URL or whole path. */
    readonly address: string = name,
  ) {}

  get imported(): number {
    return this.rows - this.rejected - this.skipped.total;
  }

  /** Something to know about a row that went in. */
  warn(place: string, reason: string): void {
    if (++this.problems <= PROBLEMS_SHOWN_PER_FILE)
      this.observer.problem(`${this.name}, ${place}: ${reason}`);
    else if (this.problems === PROBLEMS_SHOWN_PER_FILE + 1)
      this.observer.problem(`${this.name}: further problems are counted but not listed.`);
  }

  reject(place: string, reason: string): void {
    this.rejected++;
    this.warn(place, reason);
  }

  fail(reason: string): void {
    this.failed ??= reason;
    this.observer.problem(`${this.name}: ${reason}`);
  }
}

export class ImportReport {
  readonly files: FileReport[] = [];
  /** Files in a folder that are of no kind that we read, each with the reason. */
  readonly ignored: string[] = [];
  readonly emptyFiles: string[] = [];
  /** Files of a sync that an earlier one has imported. */
  unchangedFiles = 0;

  newPrintings = 0;
  changedPrintings = 0;
  joinedByNumber = 0;
  ambiguousNumbers = 0;
  /** Printings that now have their product's language instead of their catalog row's. */
  relabelled = 0;

  prices = 0;
  undatedPrices = 0;
  /** Of conditions below Near Mint. */
  wornPrices = 0;
  conditionFit?: ConditionFit;
  /** Prices that did not become current, because a newer or better one is stored. */
  outrankedPrices = 0;
  /** Rows of files that had no price at all, which erase none. */
  distrustedGaps = 0;
  newestPriceDate: string | null = null;

  storedPictures = 0;
  failedPictures = 0;
  placeholderPictures = 0;
  /** Pictures not fetched, by the host that the operator has not allowed. */
  readonly waitingHosts = new Tally();
  /** Of the whole real catalog, after the import. */
  catalog = { printings: 0, withoutPicture: 0 };

  get failedFiles(): number {
    return this.files.filter((file) => file.failed).length;
  }

  sum(countOf: (file: FileReport) => number): number {
    return this.files.reduce((total, file) => total + countOf(file), 0);
  }
}

const FILE_ERRORS: Record<string, string | undefined> = {
  ENOENT: 'there is no such file',
  ENOTDIR: 'there is no such file',
  EACCES: 'there is no permission to read it',
};

export function describeFileError({ code = '', message }: NodeJS.ErrnoException): string {
  return FILE_ERRORS[code] ?? message;
}
