import type { CrossGrade } from '@tcscan/contracts/grades';
import type { CardPrices } from '@tcscan/contracts/prices';
import { priceAt } from '@/features/cards/describe';
import { formatDate } from '@/lib/format';

/** Newest first. */
function periodOf(soldOn: string[]): string {
  const [last, first] = [soldOn[0], soldOn.at(-1)].map((date) => date && formatDate(date));
  return first === last ? `on ${last}` : `between ${first} and ${last}`;
}

/** One line that sets the card's raw price beside what it has sold for at its estimated grade. */
export function worthSending(
  { prices, gradedValues = [] }: Pick<CardPrices, 'prices' | 'gradedValues'>,
  crossGrades: CrossGrade[] | undefined,
  format: (dollars: number) => string,
): string {
  const market = priceAt(prices, 'NM')?.market;
  const raw =
    market == null
      ? 'This card has no raw price.'
      : `Raw, it sells for ${format(market)} in Near Mint.`;
  if (!crossGrades) return raw;
  // Half grades seldom sell, so the next grade down stands in; a higher one would flatter the card.
  const [sold] = [0, 0.5].flatMap((below) =>
    crossGrades.flatMap(({ company, grade }) =>
      gradedValues.filter(
        (each) => each.company === company && each.grade === grade - below && each.value !== null,
      ),
    ),
  );
  if (!sold?.value) return `${raw} No sales at this grade are known.`;
  return `${raw} As ${sold.company} ${sold.grade} it sold for about ${format(sold.value)} ${periodOf(sold.soldOn)}, before the grading fee.`;
}
