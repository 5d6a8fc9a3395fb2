import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { prepareZXingModule, readBarcodes, type ReadInputBarcodeFormat } from 'zxing-wasm/reader';
import wasmFile from 'zxing-wasm/reader/zxing_reader.wasm' with { type: 'file' };
import type { Plane } from '../image/layers';
import type { Pose } from '../image/pose';
import { type Box, rectify } from '../reading/rectify';
import type { RgbImage } from '../types';

// Left to itself, the library would download its WebAssembly.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(resolve(import.meta.dirname, wasmFile)).buffer },
});

const BARS: Box = { left: -0.12, top: -0.24, right: 0.62, bottom: -0.08 };
const SQUARE: Box = { left: 0.5, top: -0.32, right: 0.92, bottom: -0.07 };
/** The code is fine, and whether its dots survive depends on how the pixels fall. */
const SQUARE_WIDTHS = [300, 460];

async function decode(
  { data, width, height }: Plane,
  formats: ReadInputBarcodeFormat[],
): Promise<string | null> {
  const pixels = new Uint8ClampedArray(4 * data.length);
  for (let at = 0; at < data.length; at++)
    pixels[4 * at] = pixels[4 * at + 1] = pixels[4 * at + 2] = data[at];
  const [code] = await readBarcodes(
    { data: pixels, width, height, colorSpace: 'srgb' },
    { formats, tryRotate: false, tryDownscale: false, maxNumberOfSymbols: 1 },
  );
  return code?.text ?? null;
}

/** The digits in the bars at the bottom left of PSA's and CGC's labels. They can come out short. */
export function readBars(image: RgbImage, card: Pose): Promise<string | null> {
  return decode(rectify(image, card, BARS, 720, 32), ['Code128', 'ITF']);
}

/** The address in the QR code beside TAG's grade. */
export async function readSquareCode(image: RgbImage, card: Pose): Promise<string | null> {
  for (const width of SQUARE_WIDTHS) {
    const text = await decode(rectify(image, card, SQUARE, width, Math.round(width * 0.83)), [
      'QRCode',
    ]);
    if (text) return text;
  }
  return null;
}
