export type DecimalSign = '.' | ',';

/** An empty text has the value null. */
export type TypedNumber = { value: number | null } | { problem: string };

const DECIMALS = /^(.*?)(?:([.,])(\d{0,2}))?$/s;
// Thousands, or India's lakhs: 1,234,567 and 12,34,567.
const GROUPED = /^[1-9]\d{0,2}([., '’])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/**
 * Reads a number with up to two decimals as a person typed it. Either sign may start the decimals,
 * since a keypad may offer only one. Only "1,250" and "1.250" depend on the locale: each is a
 * thousand and more where its sign groups digits, and is refused where its sign starts decimals.
 */
export function readTypedNumber(text: string, localSign: DecimalSign): TypedNumber {
  const typed = text.normalize('NFKC').trim();
  if (typed === '') return { value: null };

  const negative = /^[-−]/.test(typed);
  const [, whole = '', sign, decimals = ''] = DECIMALS.exec(typed.slice(+negative)) ?? [];
  const groupSign = GROUPED.exec(whole)?.[1];
  if (groupSign === localSign && !sign) {
    const digits = whole.replaceAll(groupSign, '');
    return { problem: `That can be read two ways. Type ${digits}, or use at most two decimals.` };
  }
  const readable = groupSign ? groupSign !== sign : /^\d+$/.test(whole || decimals);
  if (!readable) return { problem: `Use digits and at most two decimals, like 12${localSign}50.` };

  const size = Number(`0${whole.replace(/\D/g, '')}.${decimals}`);
  return { value: negative && size > 0 ? -size : size };
}
