import type { Layers } from '../image/layers';
import { ramp } from '../image/linear';
import { type Pose, project, sizeOf } from '../image/pose';
import { borderLightness } from '../match/border';
import type { TextLine } from '../reading/line';
import { rectify } from '../reading/rectify';
import type { Box, Hints, Printing, RgbImage } from '../types';
import { type Contest, evidenceIn } from './contest';
import { imprintOf } from './imprint';
import { hasListEmblem, hasWhiteBorder, mayBeFirstEdition } from './layouts';
import { evidenceOf } from './small-print';

/** In nats, what a plainly seen fact says against a printing that differs in it. */
const PLAIN_FACT = 5;
const HINT = Math.log(200);
/** A hint does not help a printing that the photo speaks against by more than this. */
const STILL_IN_DOUBT = 2;

export function weighBorder(contest: Contest, photo: Layers, pose: Pose): void {
  const lightness =
    hasWhiteBorder(contest.listed[0].printing) === null ? null : borderLightness(photo, pose);
  if (lightness === null) return;
  for (const contender of contest.listed) {
    const contradiction = hasWhiteBorder(contender.printing)
      ? ramp(lightness, 0.5, 0.2)
      : ramp(lightness, 0.6, 0.85);
    contender.facts -= 0.7 * PLAIN_FACT * contradiction;
  }
}

export const LIST_EMBLEM: Box = { left: 0.012, right: 0.06, top: 0.93, bottom: 0.98 };
const EMBLEM_GRID = { width: 10, height: 14 };
const SMALLEST_FOR_EMBLEM = 300;

/** A bright emblem in the black border's corner, against the border just above it. */
export function weighListEmblem(contest: Contest, image: RgbImage, pose: Pose): void {
  if (!contest.listed.some(({ printing }) => hasListEmblem(printing))) return;
  const [x, y] = project(pose, LIST_EMBLEM.left, LIST_EMBLEM.bottom);
  if (
    x < 0 ||
    y < 0 ||
    x > image.width ||
    y > image.height ||
    sizeOf(pose)[1] < SMALLEST_FOR_EMBLEM
  )
    return;
  const levels = (box: Box): Float32Array =>
    rectify(image, pose, box, EMBLEM_GRID.width, EMBLEM_GRID.height).data.sort();
  const at = (sorted: Float32Array, share: number): number =>
    sorted[Math.floor(share * sorted.length)];
  const spot = levels({ left: 0.02, right: 0.045, top: 0.942, bottom: 0.97 });
  const border = levels({ left: 0.012, right: 0.03, top: 0.82, bottom: 0.92 });
  const paper = at(levels({ left: 0.1, right: 0.9, top: 0.65, bottom: 0.88 }), 0.7);
  const black = at(border, 0.5);
  if (paper - black < 30) return;
  const brightness = (at(spot, 0.85) - at(border, 0.85)) / (paper - black);
  const lead = PLAIN_FACT * (ramp(brightness, 0.2, 0.45) - ramp(brightness, 0.2, 0.08));
  for (const contender of contest.listed) {
    if (hasListEmblem(contender.printing)) contender.facts += lead;
  }
}

/** A slab's label gives the year, the set and the number, each in the grader's own spelling. */
export function weighLabel(contest: Contest, label: TextLine[]): void {
  const best = (texts: string[]): number =>
    Math.min(
      PLAIN_FACT,
      evidenceOf(Math.max(...label.flatMap((line) => texts.map((text) => line.support(text) - 3)))),
    );
  for (const contender of contest.listed) {
    const { releaseDate, setName } = contender.printing;
    const { number, padded, total } = imprintOf(contender.printing);
    const numbers = [number, padded, number.padStart(3, '0')].flatMap((each) => [
      `#${each}`,
      `${each}/${total ?? '∗∗∗'}`,
    ]);
    contender.facts +=
      (number ? best(numbers) : 0) +
      (releaseDate ? best([releaseDate.slice(0, 4)]) / 2 : 0) +
      (setName ? best([setName.replace(/^\w+: /, '')]) : 0);
  }
}

const ASIAN = ['ja', 'zh', 'ko'];

/** Among printings in several languages, the one that was seen. Other Western ones count as English. */
export function weighLanguage(contest: Contest, language: string): void {
  const gap = (printing: Printing): number => {
    if (printing.language === language) return 0;
    return ASIAN.includes(language) || printing.language !== 'en' ? PLAIN_FACT : PLAIN_FACT / 2;
  };
  const least = Math.min(
    ...contest
      .standings()
      .flatMap(({ contender, chance }, rank) =>
        rank === 0 || chance > 0.002 ? gap(contender.printing) : [],
      ),
  );
  for (const contender of contest.listed)
    contender.facts -= Math.max(0, gap(contender.printing) - least);
}

export function weighFirstEdition(contest: Contest): void {
  for (const contender of contest.listed)
    if (!mayBeFirstEdition(contender.printing)) contender.facts -= PLAIN_FACT;
}

export function weighHints(contest: Contest, { setCode, language }: Hints): void {
  const best = Math.max(evidenceIn(contest.leader), evidenceIn(contest.unlisted));
  const open = contest
    .standings()
    .filter(
      ({ contender, chance }) => chance > 1e-3 && evidenceIn(contender) >= best - STILL_IN_DOUBT,
    );
  const wanted = setCode?.toLowerCase();
  const languages = new Set(open.map(({ contender }) => contender.printing.language));
  for (const { contender } of open) {
    const { printing } = contender;
    if (
      wanted &&
      [printing.setCode, printing.feedSetCode, printing.setName].some(
        (each) => each.toLowerCase() === wanted,
      )
    ) {
      contender.prior += HINT;
    }
    if (languages.size > 1 && printing.language === language) contender.prior += HINT / 2;
  }
}
