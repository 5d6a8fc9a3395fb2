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

/** The highest grade that each company gives without passing the estimate or its centering. */
export function crossGradesOf(overall: number, centering: number | null): CrossGrade[] {
  const cap = CENTERING_CAPS.find(([share]) => (centering ?? 50) <= share)?.[1] ?? 2;
  const best = Math.min(overall, cap);
  return COMPANIES.map((company) => ({
    company,
    grade: Math.max(...gradesGivenBy(company).filter((grade) => grade <= best)),
  }));
}
