/** The product's mark on a 48 by 48 grid: a card inside a viewfinder's corners. */
export const MARK = {
  corners: 'M8 13V4h8M32 4h8v9M40 35v9h-8M16 44H8v-9',
  cornerWidth: 2.5,
  card: 'M17 11h14a2 2 0 0 1 2 2v22a2 2 0 0 1-2 2H17a2 2 0 0 1-2-2V13a2 2 0 0 1 2-2zM24 17l-5 7 5 7 5-7z',
};
