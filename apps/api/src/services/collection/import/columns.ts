import { possibleHeaders, type CsvLayout } from '../../import/reading/csv-records';
import { columnKeyOf } from '../../import/reading/row';

/** What apps call the columns that mean each field, the surest name first. */
const NAMES = {
  cardId: 'cardId',
  productId: 'Product ID, TCGplayer Product ID, TCGplayer ID, TCG ID',
  game: 'Game, Game Name, TCG, Product Line, Category',
  name: 'Card Name, Product Name, English Name, Name, Card, Simple Name, Card Title, Product, Title',
  setCode: 'Set Code, Edition Code, Expansion Code, Set ID, Set Abbreviation, Code',
  setName:
    'Set Name, Edition Name, Expansion Name, Set, Card Set, Expansion, Group Name, Console Name',
  /** The set in Magic's apps; 1st or Unlimited where another column has the set. */
  edition: 'Edition, Card Edition',
  number:
    "Collector Number, Collector's Number, Card Number, Card No, Card Num, Collector No, Set Number, Card Code, Number, No, Nr, Num, CN",
  artNote: 'artNote, Printing Note, Variation, Version',
  rarity: 'Rarity, Card Rarity',
  variant: 'Variant, Variance, Finish, Printing, Foiling, Print Type, Sub Type Name',
  foil: 'Foil, Is Foil, Holo, Holofoil, Premium',
  reverse: 'Reverse Holo, Is Reverse Holo, Reverse Foil, Reverse',
  firstEdition: '1st Edition, First Edition, Is First Ed, First Ed, 1st Ed',
  language: 'Language, Card Language, Lang',
  condition: 'Condition, Card Condition, Cond, Quality, Condition String',
  company: 'gradeCompany, Grading Company, Graded By, Grader, Company',
  grade: 'Grade, gradeValue, Card Grade, Grading',
  cert: 'cert, Cert Number, Certificate, Certificate Number, Certification Number, Grading Cert ID',
  quantity:
    'Reg Qty, Regular Qty, Quantity, Qty, Count, Card Quantity, Copies, Total Quantity, Total Qty, Owned, Have, Amount, QuantityX',
  /** Foil copies, counted beside the regular ones. */
  foilQuantity: 'Foil Qty, Foil Quantity, Foil Count',
  purchasePrice:
    'Purchase Price, Price Bought, Price Paid, Average Cost Paid, Cost Paid, Paid, Bought For, Buy Price, Acquired Price, Price Acquired, Cost Basis, Unit Cost, My Price',
  /** Money in a spreadsheet, but a card's cost to play in an app. */
  cost: 'Cost',
  currency: 'purchaseCurrency, Purchase Price Currency, Currency',
  rate: 'purchaseRate',
  binder:
    'Binder, Binder Name, Folder Name, Folder, Portfolio Name, Portfolio, Location, Box, List Name',
  addedAt: 'addedAt, Date Added, Added, Date Bought, Purchase Date, Date Acquired',
  wanted: 'Watchlist, Wishlist',
  proxy: 'Proxy, Is Proxy',
};

export type Field = keyof typeof NAMES;

/** The name of the column that holds each field which a file has. */
export type Columns = Partial<Record<Field, string>>;

const MEANINGS = Object.entries(NAMES).map(([field, names]) => ({
  field,
  names: names.split(', ').map((name) => ({ name, key: columnKeyOf(name) })),
}));

function columnsIn(keys: string[]): Columns {
  return Object.fromEntries(
    MEANINGS.flatMap(({ field, names }) => {
      const present = names.find(({ key }) => keys.includes(key));
      return present ? [[field, present.name]] : [];
    }),
  );
}

/** Of a file's first rows and the separators, the pair that yields the most fields. */
export function findHeader(head: Buffer): { layout: CsvLayout; columns: Columns } | null {
  const [best] = [...possibleHeaders(head)]
    .map((layout) => ({ layout, columns: columnsIn(layout.columns) }))
    .filter(({ columns }) => columns.name ?? columns.number ?? columns.productId ?? columns.cardId)
    .sort((a, b) => Object.keys(b.columns).length - Object.keys(a.columns).length);
  if (!best) return null;
  // Two columns of one name are a fault only if we read them.
  const read = Object.values(best.columns).map(columnKeyOf);
  const keys = best.layout.columns.map((key, at, all) =>
    read.includes(key) || all.indexOf(key) === at ? key : '',
  );
  return { columns: best.columns, layout: { ...best.layout, columns: keys } };
}

const SHOWN_AS: [string, Field[]][] = [
  ['name', ['name']],
  ['set', ['setCode', 'setName', 'edition']],
  ['number', ['number']],
  ['variant', ['variant', 'foil', 'reverse', 'firstEdition', 'foilQuantity']],
  ['language', ['language']],
  ['condition', ['condition']],
  ['grade', ['grade']],
  ['certificate', ['cert']],
  ['quantity', ['quantity']],
  ['purchase price', ['purchasePrice']],
  ['binder', ['binder']],
];

export const fieldsRead = (columns: Columns): string[] =>
  SHOWN_AS.filter(([, fields]) => fields.some((field) => columns[field])).map(([shown]) => shown);
