import { NOTHING_SEEN } from '@tcscan/contracts/seen';
import { decodePhoto } from './decode';
import { type Layers, workingLayersOf } from './image/layers';
import { cornersOf, type Pose } from './image/pose';
import { IndexReader, type Picture } from './index/reader';
import { readLooks } from './looks/read-looks';
import { confidenceCeiling, PICKER } from './match/confidence';
import { diagnose } from './match/diagnose';
import { isArtworkInView } from './match/evidence';
import { type Finding, Search } from './match/search';
import { Outlines } from './outline/outlines';
import { showsSeveralCards } from './page/several';
import { type CardGuess, cardGuesses } from './printing/card-guesses';
import type { Contest } from './printing/contest';
import { identify } from './printing/identify';
import { matchesOf } from './printing/matches';
import type { Scene } from './printing/scene';
import { numberOfUnknownCard } from './printing/small-print';
import { weighFirstEdition, weighHints, weighLanguage } from './printing/weigh-facts';
import { isNumberFound } from './printing/weigh-print';
import { findSlab, readSlab, type SlabReading } from './slab/read-slab';
import type {
  Catalog,
  Hints,
  PictureLoader,
  Printing,
  Recognition,
  RgbImage,
  SearchScope,
} from './types';

export interface RecognizeOptions {
  hints?: Hints;
  /** Where the card may lie, in place of the usual search. */
  poses?: Pose[];
  /** These are shown what the confidence rests on, for fitting its constants. */
  onFinding?: (finding: Finding) => void;
  onContest?: (contest: Contest) => void;
}

interface Searching {
  image: RgbImage;
  photo: Layers;
  outlines: Outlines;
  /** Null while the index is empty. */
  search: Search | null;
  poses?: Pose[];
  onFinding?: (finding: Finding) => void;
}

/** The artwork and the slab. Either shows where to look for the other. */
async function locate({
  image,
  photo,
  outlines,
  search,
  poses,
  onFinding,
}: Searching): Promise<{ finding: Finding | null; slab: SlabReading | null }> {
  const find = (given?: Pose[]): Finding | null => {
    const finding = search?.run(outlines, given);
    if (finding) onFinding?.(finding);
    return finding && finding.evidence.chance >= PICKER ? finding : null;
  };
  const finding = find(poses);
  const pose = finding?.pose ?? poses?.[0];
  if (pose) return { finding, slab: await readSlab(image, photo, pose) };
  const slab = await findSlab(image, photo, outlines);
  return { finding: slab && find([slab.pose]), slab };
}

/** Names the card in a photo. Use one for each thread; any number may share an index folder. */
export class Recognizer {
  private constructor(
    readonly index: IndexReader,
    private readonly loadPicture: PictureLoader,
    private readonly catalog: Catalog,
  ) {}

  static async open(
    dir: string,
    loadPicture: PictureLoader,
    catalog: Catalog,
  ): Promise<Recognizer> {
    const recognizer = new Recognizer(new IndexReader(dir), loadPicture, catalog);
    await recognizer.refresh();
    return recognizer;
  }

  /** Picks up what the index's writer has committed. */
  async refresh(): Promise<void> {
    this.index.refresh();
  }

  async recognize(
    bytes: Uint8Array,
    scope: SearchScope,
    options?: RecognizeOptions,
  ): Promise<Recognition> {
    return this.recognizeImage(await decodePhoto(bytes), scope, options);
  }

  async recognizeImage(
    image: RgbImage,
    scope: SearchScope,
    { hints = {}, poses, onFinding, onContest }: RecognizeOptions = {},
  ): Promise<Recognition> {
    const photo = workingLayersOf(image);
    const outlines = new Outlines(photo);
    const search = this.index.projection && new Search(this.index, scope, photo);
    const { finding, slab } = await locate({ image, photo, outlines, search, poses, onFinding });
    const { catalog, loadPicture } = this;
    const scene: Scene = { image, photo, scope, catalog, loadPicture, label: slab?.lines ?? [] };
    const view: Pick<Recognition, 'size' | 'severalCards'> = {
      size: [image.width, image.height],
      severalCards: !poses && showsSeveralCards(image, photo, outlines, finding?.pose ?? null),
    };
    const seen = { ...NOTHING_SEEN, slab: slab?.slab ?? null };

    const guesses = (): CardGuess[] =>
      cardGuesses(
        search?.bestFrame,
        slab ? [slab.pose] : (poses?.slice(0, 1) ?? outlines.thorough.map(({ pose }) => pose)),
      );
    const identified = await identify(scene, finding, guesses);
    if (!identified || identified.chance < PICKER) {
      const failure = diagnose(photo, outlines.thorough[0]);
      seen.number = search?.bestFrame ? numberOfUnknownCard(image, search.bestFrame) : null;
      return { matches: [], twinCount: 0, corners: null, ...view, difference: null, seen, failure };
    }

    const { contest, print, pose, picture } = identified;
    const card = {
      image,
      photo,
      picture,
      printing: contest.leader.printing,
      numberLines: print.lines,
      labelLines: scene.label,
    };
    const looks = pose && readLooks({ ...card, pose });
    if (looks?.language) weighLanguage(contest, looks.language);
    if (looks?.edition === '1st') weighFirstEdition(contest);
    onContest?.(contest);
    weighHints(contest, hints);

    const { printing } = contest.leader;
    const ceiling =
      finding && picture
        ? confidenceCeiling(
            photo,
            outlines,
            finding,
            this.pictureOf(printing, finding),
            isNumberFound(contest),
          )
        : 1;
    return {
      ...matchesOf(
        identified,
        ceiling,
        finding !== null && picture !== null && isArtworkInView(finding.comparison),
      ),
      corners: pose && cornersOf(pose),
      ...view,
      seen: { ...seen, ...looks, number: print.numberSeen(printing) },
      failure: null,
    };
  }

  private pictureOf({ pictureIds }: Printing, { picture }: Finding): Picture | null {
    if (pictureIds.includes(picture.reference.id)) return picture;
    return pictureIds.length > 0 ? this.index.picture(pictureIds[0]) : null;
  }
}
