import type { Layers } from '../image/layers';
import {
  boxPose,
  compose,
  contains,
  cornersOf,
  distance,
  isNear,
  type Point,
  type Pose,
  project,
} from '../image/pose';
import type { IndexReader, Picture } from '../index/reader';
import type { Hit } from '../index/signature-table';
import { nameKey } from '../index/store';
import { asPrinted } from '../index/thumbnail';
import type { Corners, SearchScope } from '../types';
import { align } from './align';
import { compare, type Comparison, type Evidence, hasSameFrame, weigh } from './evidence';
import { type Family, findFamily } from './family';
import { evenlyLit, mirrorsLamp } from './glare';
import { glaringPoses, type Round } from './guesses';
import { Likeness } from './likeness';
import { MEDIUM } from './template';

export interface Finding {
  picture: Picture;
  pose: Pose;
  family: Family;
  comparison: Comparison;
  evidence: Evidence;
}

/** Where a picture fits the photo. Even another card's shows the frame and the game. */
export interface Frame {
  /** As printed, and as the index holds it, which differ for a landscape card. */
  pose: Pose;
  upright: Pose;
  game: string;
  fit: number;
}

interface Lead extends Hit {
  pose: Pose;
}

const CERTAIN = 0.97;
const LIKELY = 0.5;
const HITS_PER_GUESS = 3;
const NAMESAKE_TRIES = 3;
const GLARE_OUTLINES = 4;
const GLARE_HITS = 4;
const GLARE_TRIES = 3;
/** Asking for more hits than are used makes the index rank more pictures by value. */
const GLARE_RANKED = 400;
const STRETCHES = [1.1, 0.9];
/** Below these, a lead is not worth the next, dearer step. */
const FITS_A_FRAME = 0.22;
const WORTH_WEIGHING = 0.05;
/** Shares of the card's height. */
const SAME_GUESS = 0.025;
const SAME_LEAD = 0.04;
/** A long shot is looked up in this many pictures; one with its frame will lead to the card. */
const SCOUTED_PICTURES = 6000;

export function middleOf({ width, height }: Layers): Point {
  return [width / 2, height / 2];
}

/** Whether `pose` is another card than `found`, and nearer the middle of the photo. */
export function upstages(photo: Layers, pose: Pose, found: Pose): boolean {
  const [own, other] = [project(pose, 0.5, 0.5), project(found, 0.5, 0.5)];
  const middle = middleOf(photo);
  return (
    distance(own, middle) < distance(other, middle) &&
    !contains(found, middle) &&
    !contains(found, own) &&
    !contains(pose, other)
  );
}

/** One photo's search: guess where the card is, look the guess up, align, weigh the evidence. */
export class Search {
  /** Of the picture that fitted best. */
  bestFrame: Frame | null = null;
  best: Finding | null = null;
  private readonly tried = new Map<number, Corners[]>();
  private readonly lookedUp: Corners[] = [];
  private readonly relatives = new Map<number, Family>();

  constructor(
    private readonly index: IndexReader,
    private readonly scope: SearchScope,
    private readonly photo: Layers,
    /** Is told of a picture that will probably be the finding, before its twins are gathered. */
    private readonly onLikely: (picture: Picture) => void,
  ) {}

  /** True when the search can end. */
  tryPoses(rounds: Iterable<Round>): boolean {
    for (const { poses, tries, longShots } of rounds) {
      const stride = longShots ? Math.ceil(this.index.table.size / SCOUTED_PICTURES) : 1;
      const leads = poses.flatMap((pose) => this.lookUp(pose, stride));
      if (this.settles(leads, tries)) return true;
    }
    return false;
  }

  /** The pictures of cards with these names, on the frame that fitted best. */
  tryNames(names: string[]): void {
    const pose = this.bestFrame?.upright;
    if (!pose || names.length === 0) return;
    const signature = this.index.projection!.sign(this.photo, pose);
    const hits = [...new Set(names.map(nameKey))].flatMap((name) =>
      this.index.table.namesakes(name, signature, this.scope, NAMESAKE_TRIES),
    );
    this.settles(
      hits.map((hit) => ({ ...hit, pose })),
      NAMESAKE_TRIES,
    );
  }

  /** For a card that is still uncertain, and lies at one of these poses. */
  tryHarder(outlined: Pose[]): void {
    if (!this.isCertain()) this.lookPastGlare(outlined);
    if (!this.isCertain()) this.realign();
  }

  isSettled(): boolean {
    return this.isCertain() && contains(this.best!.pose, middleOf(this.photo));
  }

  /** Follows the best leads. True when the search can end. */
  private settles(leads: Lead[], tries: number): boolean {
    for (let left = tries; left > 0 && leads.length > 0;) {
      const lead = leads.sort((a, b) => a.similarity - b.similarity).pop()!;
      if (!this.isOpen(lead.pose) || this.wasTried(lead)) continue;
      left--;
      const corrected = this.follow(lead);
      if (corrected) leads.push(...this.lookUp(corrected, 1));
      if (this.isSettled()) return true;
    }
    return false;
  }

  /** A lamp and its rainbows mislead the look-up, though not the comparison that follows it. */
  private lookPastGlare(outlined: Pose[]): void {
    const glaring = outlined.slice(0, GLARE_OUTLINES);
    if (!glaring.some((pose) => mirrorsLamp(this.photo, pose))) return;
    const view = evenlyLit(this.photo, glaring[0]);
    // Such signatures are faint, so many hits are tried on quickly, and the best fits followed.
    const fits = glaringPoses(glaring).flatMap((start) =>
      this.index.table
        .search(this.index.projection!.sign(view, start), this.scope, GLARE_RANKED)
        .slice(0, GLARE_HITS)
        .flatMap(({ id }) => this.index.picture(id) ?? [])
        .map((picture) => {
          // The coarse grid is left out, since at its scale the lamp is the strongest feature.
          const likeness = new Likeness(picture.thumbnail);
          return { picture, likeness, ...align(likeness.template(MEDIUM), this.photo, start, 2) };
        }),
    );
    for (const { picture, likeness, pose } of fits
      .sort((a, b) => b.fit - a.fit)
      .slice(0, GLARE_TRIES)) {
      const near = align(likeness.template(MEDIUM), this.photo, pose, 6).pose;
      this.examine(picture, likeness, likeness.settle(this.photo, near).pose);
    }
  }

  /** Where a card's lower edge is lost in the dark, its text may have settled a line or two off. */
  private realign(): void {
    const { best } = this;
    if (!best || best.comparison.frame >= best.evidence.artwork) return;
    const likeness = new Likeness(best.picture.thumbnail);
    for (const stretch of STRETCHES) {
      const start = compose(best.pose, boxPose(0, 0, 1, stretch));
      const { pose } = likeness.approach(this.photo, start);
      this.examine(best.picture, likeness, likeness.settle(this.photo, pose).pose);
    }
  }

  private isCertain(): boolean {
    const { best } = this;
    return best !== null && best.evidence.chance >= CERTAIN && hasSameFrame(best.comparison);
  }

  /** Once a card is certain, only a more central one is of interest. */
  private isOpen(pose: Pose): boolean {
    return !this.isCertain() || upstages(this.photo, pose, this.best!.pose);
  }

  private lookUp(pose: Pose, stride: number): Lead[] {
    if (!this.isOpen(pose)) return [];
    const corners = cornersOf(pose);
    if (this.lookedUp.some((other) => isNear(corners, other, SAME_GUESS))) return [];
    if (stride === 1) this.lookedUp.push(corners);
    const signature = this.index.projection!.sign(this.photo, pose);
    return this.index.table
      .search(signature, this.scope, HITS_PER_GUESS, stride)
      .map((hit) => ({ ...hit, pose }));
  }

  private wasTried({ id, pose }: Lead): boolean {
    return this.tried.get(id)?.some((other) => isNear(cornersOf(pose), other, SAME_LEAD)) ?? false;
  }

  /** Even a wrong card with the right frame corrects the outline, which gives better leads. */
  private follow(lead: Lead): Pose | null {
    const picture = this.index.picture(lead.id);
    if (!picture) return null;
    const likeness = new Likeness(picture.thumbnail);
    const { pose, fit } = likeness.approach(this.photo, lead.pose);
    const earlier = this.tried.get(lead.id) ?? [];
    this.tried.set(lead.id, [...earlier, cornersOf(lead.pose), cornersOf(pose)]);
    if (!(fit >= FITS_A_FRAME)) return null;
    const settled = likeness.settle(this.photo, pose).pose;
    if (fit > (this.bestFrame?.fit ?? 0)) {
      this.bestFrame = {
        pose: asPrinted(settled, picture.thumbnail),
        upright: settled,
        game: picture.reference.game,
        fit,
      };
    }
    this.examine(picture, likeness, settled);
    return pose;
  }

  private examine(picture: Picture, likeness: Likeness, pose: Pose): void {
    const comparison = compare(likeness, this.photo, pose);
    const { chance } = weigh(comparison);
    if (!(chance >= WORTH_WEIGHING)) return;
    if (chance >= CERTAIN) this.onLikely(picture);
    const { id } = picture.reference;
    const family = this.relatives.get(id) ?? findFamily(this.index, this.scope, picture, likeness);
    this.relatives.set(id, family);
    const evidence = weigh(comparison, family.differences);
    const finding = { picture, pose, family, comparison, evidence };
    if (!this.best || this.beats(finding, this.best)) this.best = finding;
  }

  private beats(a: Finding, b: Finding): boolean {
    if (a.evidence.chance >= LIKELY && upstages(this.photo, a.pose, b.pose)) return true;
    if (b.evidence.chance >= LIKELY && upstages(this.photo, b.pose, a.pose)) return false;
    return a.evidence.chance > b.evidence.chance;
  }
}
