import { cardSize } from './card/styles';
import { FIXTURES, PRINTINGS, type SamplePrinting } from './data/printings';
import { drawPicture } from './draw';

const SHEET_GAMES = ['yugioh', 'riftbound', 'sorcery', 'hololive'];

/** Nine cards fit on both A4 and US Letter. */
const ON_SHEET = [
  FIXTURES.tenDollar,
  FIXTURES.withVariants,
  FIXTURES.identicalTwin,
  FIXTURES.alternateArt,
  FIXTURES.japanese,
  ...SHEET_GAMES.flatMap((game) => PRINTINGS.find((each) => each.game === game) ?? []),
];

async function cardImage({ id, game, name }: SamplePrinting): Promise<string> {
  const source = `data:image/jpeg;base64,${Buffer.from(await drawPicture(id)).toString('base64')}`;
  return `<img src="${source}" alt="${name}" style="width:${cardSize(game).width}mm">`;
}

/** A self-contained web page that prints sample cards at their real size. */
export async function drawSheet(): Promise<string> {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sample cards</title>
<style>
  @page { margin: 4mm }
  body { margin: 0; font: 16px/1.5 system-ui, sans-serif; text-align: center; background: #fff; color: #111 }
  header { padding: 16px }
  main { display: flex; flex-wrap: wrap; justify-content: center; align-items: center; gap: 8mm; max-width: 210mm; margin: auto }
  img { border-radius: 3mm }
  @media print { header { display: none } main { gap: 2mm 5mm } }
</style>
<header>
  <h1>Sample cards</h1>
  <p>Print this page at 100% scale, or point your phone's camera at a card on this screen.</p>
</header>
<main>${(await Promise.all(ON_SHEET.map(cardImage))).join('')}</main>
</html>`;
}
