import { BadRow } from '../report';
import type { Row } from './row';

const DOLLARS = /^(|\$|usd|us ?\$|(us |u\.s\. )?dollars?)$/i;
const OTHER_CURRENCY =
  /[^\P{Sc}$]|[円元]|\b(?:CA?|AU?|NZ|HK|MX|R|S)\$|\b(?:EUR|GBP|JPY|CAD|AUD|CHF|CNY|BRL|MXN|SEK|PLN)\b|\b(?:[Ee]uros?|[Yy]en|[Pp]ounds)\b/u;
const CURRENCY_COLUMNS = ['currency', 'currencyCode', 'priceCurrency', 'ccy'];
const ADVICE = 'Prices must be in US dollars.';

/** Why a file of prices cannot be taken for dollars, where its header or title names another currency. */
export function otherCurrencyIn(headings: string[]): string | undefined {
  const heading = headings.find((text) => OTHER_CURRENCY.test(text));
  return heading && `"${heading.trim().slice(0, 100)}" names another currency. ${ADVICE}`;
}

export function requireDollars(row: Row): void {
  for (const column of CURRENCY_COLUMNS)
    if (!DOLLARS.test(row.raw(column)))
      throw new BadRow(`the currency is ${row.text(column)}. ${ADVICE}`);
}
