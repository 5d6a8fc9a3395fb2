import fc from 'fast-check';
import { checkScreens, checkServer } from './history-checks';
import { newWorld, noteAnsweredPages, STEPS } from './history-steps';

const WEIGHTS = {
  scan: 6,
  link: 5,
  restart: 2,
  condition: 2,
  addOrUndo: 2,
  deal: 2,
  variant: 2,
  message: 2,
};

const history = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))),
    fc.noBias(fc.nat(59)),
    fc.noBias(fc.nat(59)),
  ),
  { minLength: 1, maxLength: 32, size: 'max' },
);

async function live(server, catalog, steps) {
  const world = await newWorld(server, catalog);
  const { phone } = world;
  try {
    for (const [name, a, b] of steps) {
      await STEPS[name](world, a, b);
      await phone.idle();
      noteAnsweredPages(world);
      checkScreens(world);
    }
    phone.broken = () => false;
    await server.services.users.grant(world.user.id, { tier: 'pro' });
    await phone.setLink('up');
    noteAnsweredPages(world);
    checkScreens(world);
    await checkServer(world);
    return phone.requests.length;
  } finally {
    await phone.stop();
  }
}

/** Throws with the first failing history, which `shrink` cuts down at some cost in time. */
export async function runHistories(server, catalog, { count, seed, shrink = false, onProgress }) {
  const done = { histories: 0, steps: 0, requests: 0 };
  const property = fc.asyncProperty(history, async (steps) => {
    done.requests += await live(server, catalog, steps);
    done.histories += 1;
    done.steps += steps.length;
    onProgress?.(done);
  });
  await fc.assert(property, { numRuns: count, seed, endOnFailure: !shrink });
  return done;
}
