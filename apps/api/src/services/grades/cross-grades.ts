import { gradesGivenBy } from '@tcscan/contracts/cards';
import type { CrossGrade } from '@tcscan/contracts/grades';

const COMPANIES = ['PSA', 'BGS', 'SGC', 'CGC'] as const;

/** The best grade that a centering allows: up to 55/45 a 10, up to 60/40 a 9, and so on. */
const CENTERING_CAPS: [widerShare: number, grade: number][] = [
  [55, 10],
  [60, 9],
  [65, 8],
  [70, 7],
  [80, 6],
  [85, 5],
  [90, 3],
];

export function centeringCap(centering: number | null): number {
  return CENTERING_CAPS.find(([share]) => (centering ?? 50) <= share)?.[1] ?? 2;
}

/** The highest grade that each company gives without passing the estimate. */
export function crossGradesOf(overall: number): CrossGrade[] {
  return COMPANIES.map((company) => ({
    company,
    grade: Math.max(...gradesGivenBy(company).filter((grade) => grade <= overall)),
  }));
}
