import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { drawPicture } from '@tcscan/samples/draw';
import { simulatePhoto } from '@tcscan/samples/simulate';
import { scratchDir } from './scratch';

/** A simulated photo of a sample printing, or of an empty table. */
export const photoOf = async (printing: { id: string } | null, effects = {}) =>
  simulatePhoto(printing && (await drawPicture(printing.id)), { seed: 1, ...effects });

/** A folder to import as an operator's own catalog: one card for each id, drawn as that sample. */
export async function catalogFolder(pictures: Record<string, { id: string }>) {
  const folder = scratchDir();
  const rows = ['id,game,setCode,number,name,image'];
  for (const [id, printing] of Object.entries(pictures)) {
    writeFileSync(join(folder, `${id}.jpg`), await drawPicture(printing.id));
    rows.push(`${id},magic,OWN,${id},Card ${id},${id}.jpg`);
  }
  writeFileSync(join(folder, 'catalog.csv'), rows.join('\n'));
  return join(folder, 'catalog.csv');
}

export async function photoFileOf(printing: { id: string }) {
  const path = join(scratchDir(), 'photo.jpg');
  writeFileSync(path, await photoOf(printing));
  return path;
}
