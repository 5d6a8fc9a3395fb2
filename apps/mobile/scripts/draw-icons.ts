import { MARK } from '@tcscan/theme/mark';
import { PALETTES } from '@tcscan/theme/tokens';
import sharp from 'sharp';

const { ink, canvas } = PALETTES.dark;

async function draw(name: string, pixels: number, margin: number, ground: string): Promise<void> {
  const side = 48 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${ground}"/>
    <g transform="translate(${margin} ${margin})">
      <path d="${MARK.corners}" fill="none" stroke="${ink}" stroke-width="${MARK.cornerWidth}"/>
      <path d="${MARK.card}" fill="${ink}" fill-rule="evenodd"/>
    </g></svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`${name}.png`);
}

await draw('assets/icon', 1024, 10, canvas);
// Android masks all but the middle two thirds.
await draw('assets/adaptive-icon', 1024, 22, 'none');
await draw('assets/favicon', 64, 2, canvas);
for (const pixels of [192, 512]) await draw(`public/icon-${pixels}`, pixels, 16, canvas);
