import { ApiError } from '@tcscan/contracts/client';
import fc from 'fast-check';
import { afterFrame } from '@/features/scanner/hands-free';
import { createScanner } from '@/features/scanner/scanner-store';
import { addLine, removeLines, tallyOf, useScanList } from '@/features/scan/list/scan-list';
import { scrub } from '@/lib/crash-reports';
import { moneyIn } from '@/lib/money';
import { candidate, scanReply } from './support/records';

function scannerWithHeldReplies() {
  const held = {};
  const reported = [];
  const scanner = createScanner({
    identify: ({ key }) => new Promise((resolve, reject) => (held[key] = { resolve, reject })),
    report: ({ chosen }) => reported.push(chosen.card.id),
    release: () => undefined,
  });
  const send = (key) => scanner.getState().send({ key, photo: {} });
  return { held, reported, send, state: scanner.getState };
}

test('in whatever order replies arrive, the newest is shown and no scan is lost', async () => {
  const kinds = fc.array(fc.constantFrom('direct', 'doubtful', 'failed'), {
    minLength: 4,
    maxLength: 4,
  });
  const arrivals = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  await fc.assert(
    fc.asyncProperty(kinds, arrivals, async (kind, arrival) => {
      const { held, reported, send, state } = scannerWithHeldReplies();
      const sent = kind.map((_, index) => send(`${index}`));
      for (const index of arrival) {
        if (kind[index] === 'failed') held[index].reject(new ApiError('timeout', ''));
        else
          held[index].resolve(
            scanReply([candidate(`${index}`, kind[index] === 'direct' ? 0.6 : 0.59)]),
          );
        await sent[index];
      }
      const { shown, waiting, sending } = state();
      expect(shown.key).toBe('3');
      expect(sending).toEqual([]);
      const accountedFor = new Set([...reported, ...waiting.map(({ key }) => key), shown.key]);
      expect([...accountedFor].sort()).toEqual(['0', '1', '2', '3']);
      expect(reported).toHaveLength(kind.filter((each) => each === 'direct').length);
    }),
    { seed: 1 },
  );
});

test('a moment of blur or one empty frame is not the card leaving', () => {
  const inViewAfter = (...failures) =>
    failures.reduce((view, failure) => afterFrame(view, scanReply([], failure)), {
      inView: 'a',
      absence: 0,
    }).inView;
  expect(inViewAfter('no-card')).toBe('a');
  expect(inViewAfter('blurred', 'glare', 'blurred')).toBe('a');
  expect(inViewAfter('no-card', 'no-card')).toBeUndefined();
  expect(inViewAfter('dark', 'dark', 'dark', 'dark')).toBeUndefined();
});

const lineOf = (key, market, quantity = 1) => ({
  key,
  chosen: candidate(key, 1, market),
  condition: 'NM',
  quantity,
});

test('the tally adds whole cents and counts what it leaves out', () => {
  const lines = fc.array(
    fc.tuple(fc.option(fc.integer({ min: 1, max: 1e7 })), fc.integer({ min: 1, max: 999 })),
  );
  fc.assert(
    fc.property(lines, (pairs) => {
      const tally = tallyOf(
        pairs.map(([cents, quantity]) => lineOf('a', cents && cents / 100, quantity)),
      );
      const cents = pairs.reduce((sum, [each, quantity]) => sum + each * quantity, 0);
      expect(tally.value).toBe(cents === 0 && pairs.length > 0 ? null : cents / 100);
      expect(tally.unpriced).toBe(
        pairs.reduce((sum, [each, quantity]) => sum + (each ? 0 : quantity), 0),
      );
    }),
    { seed: 1 },
  );
});

test('undoing a removal puts the line back in its place and keeps later scans', () => {
  for (const key of 'abc') addLine(lineOf(key, 1));
  const undo = removeLines([useScanList.getState().lines[1]]);
  addLine(lineOf('d', 1));
  undo();
  expect(useScanList.getState().lines.map(({ key }) => key)).toEqual(['d', 'c', 'b', 'a']);
});

test('without a rate, money is shown in dollars and says so', () => {
  const rates = { date: null, perDollar: { USD: 1, EUR: 0.5 } };
  expect(moneyIn('EUR', rates).format(1.15)).toMatch(/0[.,]58/);
  expect(moneyIn('EUR', rates).format(null)).toBe('—');
  expect(moneyIn('JPY', rates)).toMatchObject({
    currency: 'USD',
    note: expect.stringContaining('no JPY rate'),
  });
});

test('a crash report carries no address, token or photo', () => {
  const value = 'user@example.com Bearer secret1 file:///secret2.jpg /media/k?signature=secret3';
  const report = scrub({
    user: { id: 'secret4' },
    request: { url: 'secret5' },
    exception: { values: [{ type: 'Error', value }] },
  });
  expect(JSON.stringify(report)).not.toMatch(/secret|example\.com/);
  expect(report.exception.values[0].type).toBe('Error');
});
