import { NOTHING_SEEN } from '@tcscan/contracts/seen';
import { decodePhoto } from './decode';
import { workingLayersOf } from './image/layers';
import { cornersOf, type Pose, upsideDown } from './image/pose';
import { IndexReader } from './index/reader';
import { confidenceCeiling, PICKER } from './match/confidence';
import { diagnose } from './match/diagnose';
import { isArtworkInView } from './match/evidence';
import { Search } from './match/search';
import { Outlines } from './outline/outlines';
import type { Contest } from './printing/contest';
import { identifyByArtwork, identifyByPrint, isNumberFound, type Scene } from './printing/identify';
import { matchesOf } from './printing/matches';
import type { CardGuess } from './printing/read-name';
import { weighHints } from './printing/weigh-facts';
import type { Catalog, Hints, PictureLoader, Recognition, RgbImage, SearchScope } from './types';

export interface RecognizeOptions {
  hints?: Hints;
  /** Where the card may lie, in place of the usual search. */
  poses?: Pose[];
  /** Is shown the printings' evidence, for fitting its weights. */
  onContest?: (contest: Contest) => void;
}

const OUTLINES_READ = 2;

/** Where to look for a name: on the frame that fitted best, then in the best outlines. */
function cardGuesses(search: Search | null, outlines: Outlines, poses?: Pose[]): CardGuess[] {
  const outlined =
    poses?.slice(0, 1) ?? outlines.thorough.slice(0, OUTLINES_READ).map(({ pose }) => pose);
  const frame = search?.bestFrame;
  const unframed = outlined.flatMap((pose) => [pose, upsideDown(pose)]).map((pose) => ({ pose }));
  return frame ? [frame, ...unframed] : unframed;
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
    { hints = {}, poses, onContest }: RecognizeOptions = {},
  ): Promise<Recognition> {
    const photo = workingLayersOf(image);
    const outlines = new Outlines(photo);
    const search = this.index.projection && new Search(this.index, scope, photo);
    const found = search?.run(outlines, poses);
    const finding = found && found.evidence.chance >= PICKER ? found : null;
    const scene: Scene = {
      image,
      photo,
      scope,
      catalog: this.catalog,
      loadPicture: this.loadPicture,
      label: [],
    };
    const size: Recognition['size'] = [image.width, image.height];

    const identified = finding
      ? await identifyByArtwork(scene, finding)
      : await identifyByPrint(scene, cardGuesses(search, outlines, poses));
    if (!identified || identified.chance < PICKER) {
      const failure = diagnose(photo, outlines.thorough[0]);
      return {
        matches: [],
        twinCount: 0,
        corners: null,
        size,
        difference: null,
        seen: NOTHING_SEEN,
        failure,
      };
    }

    const { contest, print, pose } = identified;
    onContest?.(contest);
    weighHints(contest, hints);
    const { printing } = contest.leader;
    const own =
      finding &&
      printing.pictureIds.map((id) =>
        id === finding.picture.reference.id ? finding.picture : this.index.picture(id),
      )[0];
    const ceiling = finding
      ? confidenceCeiling(photo, outlines, finding, own ?? null, isNumberFound(contest))
      : 1;
    return {
      ...matchesOf(identified, ceiling, finding !== null && isArtworkInView(finding.comparison)),
      corners: pose && cornersOf(pose),
      size,
      seen: { ...NOTHING_SEEN, number: print.numberSeen(printing) },
      failure: null,
    };
  }
}
