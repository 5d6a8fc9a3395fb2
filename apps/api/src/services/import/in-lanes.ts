/**
 * Works through the items, `lanes` at a time. After a failure it starts no more, and it rejects
 * only when those in progress have ended, so that nothing goes on writing behind the caller's back.
 */
export async function inLanes<Item>(
  lanes: number,
  items: Iterable<Item>,
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  // A lane that throws closes the generator, which ends the other lanes' loops.
  const shared = (function* () {
    yield* items;
  })();
  const lane = async (): Promise<void> => {
    for (const item of shared) await work(item);
  };
  for (const result of await Promise.allSettled(Array.from({ length: lanes }, lane)))
    if (result.status === 'rejected') throw result.reason;
}
