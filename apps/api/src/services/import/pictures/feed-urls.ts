// The feed links a 200-pixel thumbnail, too small to recognise a card by. Larger ones lie beside it.
const THUMBNAIL = /(\/\d+)_200w\.jpg$/;

export function secondFaceUrl(url: string): string | undefined {
  return THUMBNAIL.test(url) ? url.replace(THUMBNAIL, '$1_1_in_1000x1000.jpg') : undefined;
}

/** Where to look for a picture, best size first. */
export function sizesOf(url: string): string[] {
  return [...new Set([url.replace(THUMBNAIL, '$1_in_1000x1000.jpg'), url])];
}
