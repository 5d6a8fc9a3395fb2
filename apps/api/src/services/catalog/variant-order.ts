function fanciness(variant: string): number {
  const firstEdition = /1st edition|first edition/i.test(variant);
  const foil = /(?<!non-? ?)(foil|holo)/i.test(variant);
  const reverse = /reverse/i.test(variant);
  // Of two otherwise equal variants, "Limited" and "Cold Foil" are the scarcer.
  const scarce = /\blimited|cold/i.test(variant);
  return +firstEdition * 8 + +foil * 4 + +reverse * 2 + +scarce;
}

/** A photo rarely shows the variant, so results name the plainest: not 1st Edition, foil or reverse. */
export function plainestFirst(a: string, b: string): number {
  return fanciness(a) - fanciness(b) || a.length - b.length || a.localeCompare(b);
}
