import { textKeyOf } from '../../catalog/keys';

/** The marketplace puts a series code first: "SWSH04: Vivid Voltage", "XY - Evolutions". */
const SERIES_CODE = /^[A-Z]{2,5}[\d.]*[a-z]?(?::| -) /;

/** Finds sets by a name or code. One that several sets share finds none of them. */
export class SetDirectory<Found> {
  private readonly sets = new Map<string, Set<Found>>();

  add(name: string, set: Found): void {
    const key = textKeyOf(name);
    if (key) this.sets.set(key, (this.sets.get(key) ?? new Set<Found>()).add(set));
  }

  all(name: string): Found[] {
    return [...(this.sets.get(textKeyOf(name)) ?? [])];
  }

  only(name: string): Found | undefined {
    const found = this.all(name);
    return found.length === 1 ? found[0] : undefined;
  }
}

export const withoutSeriesCode = (setName: string): string => setName.replace(SERIES_CODE, '');
