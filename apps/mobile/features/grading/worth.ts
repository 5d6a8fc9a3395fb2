import type { CrossGrade } from '@tcscan/contracts/grades';
import type { CardPrices } from '@tcscan/contracts/prices';
import { priceAt } from '@/features/cards/describe';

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
  for (const { company, grade } of crossGrades) {
    const value = gradedValues.find(
      (sold) => sold.company === company && sold.grade === grade,
    )?.value;
    if (value != null)
      return `${raw} As ${company} ${grade} it recently sold for about ${format(value)}, before the grading fee.`;
  }
  return `${raw} No sales at this grade are known.`;
}
