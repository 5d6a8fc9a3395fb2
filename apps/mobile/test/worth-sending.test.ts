import { worthSending } from '@/features/grading/worth';

const lineFor = (soldOn) =>
  worthSending(
    { prices: [], gradedValues: [{ company: 'PSA', grade: 9, value: 80, soldOn }] },
    [{ company: 'PSA', grade: 9 }],
    (dollars) => `$${dollars}`,
  );

test('graded sales are given with their dates, and never called recent', () => {
  expect(lineFor(['2020-06-02', '2019-11-20', '2019-03-15'])).toContain(
    'As PSA 9 it sold for about $80 between 15 Mar 2019 and 2 Jun 2020,',
  );
  expect(lineFor(['2020-06-02'])).toContain('it sold for about $80 on 2 Jun 2020,');
});
