// The feed links a 200-pixel thumbnail, too small to read a card's print from. Larger ones lie beside it.
const THUMBNAIL = /(\/\d+)_200w\.jpg$/;
const LARGER_SIZES = ['_400w', '_in_1000x1000'];
/** A host that lacks a size this often in a row, for pictures that it has, is not asked for it again. */
const MISSES_BEFORE_SKIPPING = 100;

export function secondFaceUrl(url: string): string | undefined {
  return THUMBNAIL.test(url) ? url.replace(THUMBNAIL, '$1_1_in_1000x1000.jpg') : undefined;
}

/** The sizes worth asking one host for. */
export class PictureSizes {
  private readonly misses = new Map(LARGER_SIZES.map((size) => [size, 0]));

  /** Where to look for a picture before its own URL, best size first. */
  largerThan(url: string): { size: string; url: string }[] {
    if (!THUMBNAIL.test(url)) return [];
    return [...this.misses].flatMap(([size, misses]) =>
      misses < MISSES_BEFORE_SKIPPING ? { size, url: url.replace(THUMBNAIL, `$1${size}.jpg`) } : [],
    );
  }

  note(lacking: string[], found?: string): void {
    for (const size of lacking) this.misses.set(size, (this.misses.get(size) ?? 0) + 1);
    if (found) this.misses.set(found, 0);
  }
}
