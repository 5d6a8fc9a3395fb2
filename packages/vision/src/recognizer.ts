import { NOTHING_SEEN } from '@tcscan/contracts/seen';
import { decodePhoto } from './decode';
import { workingLayersOf } from './image/layers';
import { cornersOf, type Pose } from './image/pose';
import { IndexReader, type Picture } from './index/reader';
import { readLooks } from './looks/read-looks';
import { confidenceCeiling, PICKER } from './match/confidence';
import { diagnose } from './match/diagnose';
import { isArtworkInView } from './match/evidence';
import type { Finding } from './match/search';
import { Outlines } from './outline/outlines';
import { showsSeveralCards } from './page/several';
import { askedOnce } from './printing/asked-once';
import { type CardGuess, cardGuesses } from './printing/card-guesses';
import type { Contest } from './printing/contest';
import { identify } from './printing/identify';
import { matchesOf } from './printing/matches';
import type { Scene } from './printing/scene';
import { numberOfUnknownCard } from './printing/small-print';
import { weighFirstEdition, weighHints, weighLanguage } from './printing/weigh-facts';
import { isNumberFound } from './printing/weigh-print';
import type {
  Catalog,
  Hints,
  PictureLoader,
  Printing,
  Recognition,
  RgbImage,
  SearchScope,
} from './types';
import { whereaboutsOf } from './whereabouts';

export interface RecognizeOptions {
  hints?: Hints;
  /** Where the card may lie, in place of the usual search. */
  poses?: Pose[];
  /** These are shown what the confidence rests on, for fitting its constants. */
  onFinding?: (finding: Finding) => void;
  onContest?: (contest: Contest) => void;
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
    options: RecognizeOptions = {},
  ): Promise<Recognition> {
    const [photo, catalog] = [workingLayersOf(image), askedOnce(this.catalog)];
    const scene = { image, photo, scope, catalog, loadPicture: this.loadPicture, label: [] };
    return this.recognizeScene(scene, options).finally(catalog.answered);
  }

  private async recognizeScene(
    unlabelled: Scene,
    { hints = {}, poses, onFinding, onContest }: RecognizeOptions,
  ): Promise<Recognition> {
    const { image, photo } = unlabelled;
    const outlines = new Outlines(photo);
    const found = await whereaboutsOf(this.index, unlabelled, outlines, poses);
    const { finding, slab, frame } = found;
    if (found.best) onFinding?.(found.best);
    const scene = { ...unlabelled, label: slab?.lines ?? [] };
    const view: Pick<Recognition, 'size' | 'severalCards'> = {
      size: [image.width, image.height],
      severalCards: !poses && showsSeveralCards(image, photo, outlines, finding?.pose ?? null),
    };
    const seen = { ...NOTHING_SEEN, slab: slab?.slab ?? null };

    const guesses = (): CardGuess[] =>
      cardGuesses(
        frame,
        slab ? [slab.pose] : (poses?.slice(0, 1) ?? outlines.thorough.map(({ pose }) => pose)),
      );
    const identified = await identify(scene, finding, guesses);
    if (!identified || identified.chance < PICKER) {
      const failure = diagnose(photo, poses ? { pose: poses[0], score: 1 } : outlines.thorough[0]);
      seen.number = frame && numberOfUnknownCard(image, frame);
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
