// Trains the text reader on rendered lines. docs/recognition.md lists what it needs.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { ALPHABET } from '../src/reading/alphabet';
import { FRAME_WIDTH, LAYERS, normalise, softmax, STRIP_HEIGHT } from '../src/reading/architecture';
import { ctcLoss } from './ctc-loss';
import { loadTypefaces } from './fonts';
import { drawStrips, type Strip, STRIP_WIDTH } from './strips';
import { TrainableLayer } from './trainable-layer';

const { values: options } = parseArgs({
  options: {
    fonts: { type: 'string', default: '/usr/share/fonts' },
    out: { type: 'string', default: `${import.meta.dir}/../src/reading/weights.bin` },
    /** Weights to go on from. */
    from: { type: 'string' },
    steps: { type: 'string', default: '10000' },
    batch: { type: 'string', default: '48' },
    rate: { type: 'string', default: '0.015' },
  },
});
const [steps, batch, peakRate] = [options.steps, options.batch, options.rate].map(Number);
/** Strips that go through the network side by side: few enough to stay in the processor's cache. */
const AT_ONCE = 4;
const REPORT_EVERY = 100;

const layers = LAYERS.reduce<TrainableLayer[]>(
  (built, layer) => [
    ...built,
    new TrainableLayer(layer, built.at(-1)?.outputWidth ?? AT_ONCE * STRIP_WIDTH),
  ],
  [],
);

function learn(strips: Strip[]): number {
  const input = new Float32Array(AT_ONCE * STRIP_WIDTH * STRIP_HEIGHT);
  strips.forEach(({ plane }, at) => input.set(normalise(plane), at * plane.data.length));
  const chances = softmax(
    layers.reduce<Float32Array>((values, layer) => layer.forward(values), input),
  );
  const size = (STRIP_WIDTH / FRAME_WIDTH) * ALPHABET.length;
  const losses = strips.map(({ labels }, at) =>
    ctcLoss(chances.subarray(at * size, (at + 1) * size), labels),
  );
  layers.reduceRight((gradient, layer) => layer.backward(gradient), chances);
  return losses.reduce((sum, loss) => sum + loss);
}

if (options.from) {
  const stored = new Float16Array(new Uint8Array(readFileSync(options.from)).buffer);
  layers.reduce((start, { weights }) => {
    weights.set(stored.subarray(start, start + weights.length));
    return start + weights.length;
  }, 0);
}

sharp.concurrency(1);
const faces = await loadTypefaces(options.fonts);
for (let step = 1, loss = 0, characters = 0; step <= steps; step++) {
  const strips = await drawStrips(faces, batch, options.from ? 0 : Math.max(0, 1 - step / 300));
  for (let at = 0; at < batch; at += AT_ONCE) loss += learn(strips.slice(at, at + AT_ONCE));
  for (const { labels } of strips) characters += labels.length;
  const rate = peakRate * Math.min(step / 20, 1, 0.02 + (1.1 * (steps - step)) / steps);
  for (const layer of layers) layer.update(rate);
  if (step % REPORT_EVERY === 0 || step === steps) {
    const seconds = Math.round(process.uptime());
    console.log(`step ${step}, ${seconds} s: ${(loss / characters).toFixed(3)} nats a character`);
    [loss, characters] = [0, 0];
    writeFileSync(options.out, Float16Array.from(layers.flatMap(({ weights }) => [...weights])));
  }
}
