// A spreadsheet runs a cell that starts with = + - or @ as a formula, unless an apostrophe comes
// first. Text that has such an apostrophe already gets another, so that the two functions undo
// each other exactly.

export const toSafeCell = (text: string): string => text.replace(/^(?='*[=+\-@＝＋－＠\t\r])/, "'");

export const fromSafeCell = (cell: string): string =>
  cell.replace(/^'(?='*[=+\-@＝＋－＠\t\r])/, '');
