import type { Platform } from '../platform';
import { AccountDeletion } from './accounts/account-deletion';
import { CodeSignIn } from './accounts/code-sign-in';
import { Sessions } from './accounts/sessions';
import { SocialSignIn } from './accounts/social-sign-in';
import { Users } from './accounts/users';
import { Browsing } from './search/browsing';
import { CardReader } from './catalog/card-reader';
import { CatalogWriter } from './catalog/write/catalog-writer';
import { Binders } from './collection/binders';
import { Entries } from './collection/entries';
import { CollectionImport } from './collection/import/collection-import';
import { Portfolio } from './collection/portfolio';
import { revalueLargeCollections } from './collection/revaluation';
import { Wishlist } from './collection/wishlist';
import { Blocks } from './community/blocks';
import { Feed } from './community/feed';
import { Moderation } from './community/moderation';
import { AuditTrail } from './audit/audit-trail';
import { CardFixes } from './console/card-fixes';
import { CardPage } from './console/card-page';
import { ConsoleOverview } from './console/overview';
import { SharedTexts } from './console/shared-texts';
import { SampleCatalog } from './demo/sample-catalog';
import { SamplePictures } from './demo/sample-pictures';
import { Grades } from './grades/grades';
import { GradingJob } from './grades/grading-job';
import { Importer } from './import/importer';
import { Media } from './media/media';
import { CardPricing } from './prices/card-prices';
import { Movers } from './prices/movers';
import { PictureIndex } from './recognition/picture-index';
import { Scanner } from './recognition/scanner';
import { Answers } from './scans/answers';
import { Candidates } from './scans/candidates';
import { PageScanning } from './scans/page-scanning';
import { ScanHistory } from './scans/scan-history';
import { Scanning } from './scans/scanning';
import { CardSearch } from './search/card-search';
import { Vocabulary } from './search/vocabulary';
import { FeedSync } from './sync/feed-sync';
import { HeldFiles } from './sync/held-files';
import { createSupport } from './tickets';
import { createVendor } from './vendor';

export type Services = ReturnType<typeof createServices>;

/** Builds each service once, after those that it uses. */
export function createServices(platform: Platform) {
  const { db } = platform;

  const users = new Users(platform);
  const sessions = new Sessions(platform, users);
  const codeSignIn = new CodeSignIn(platform, users, sessions);
  const media = new Media(platform);

  const cards = new CardReader(db);
  const catalogWriter = new CatalogWriter(platform);
  const vocabulary = new Vocabulary(platform);
  const browsing = new Browsing(platform, cards, new CardSearch(platform, vocabulary));
  const movers = new Movers(platform, cards);
  const cardPricing = new CardPricing(db, cards);
  const pictureIndex = new PictureIndex(platform);
  const importer = new Importer(platform, catalogWriter, pictureIndex, async (run) => {
    if (run.changedCards) await vocabulary.rebuild();
    await revalueLargeCollections(db);
  });
  const audit = new AuditTrail(db);
  const feedSync = new FeedSync(platform, importer, new HeldFiles(platform, audit));

  const scanner = new Scanner(platform, pictureIndex);
  const scanHistory = new ScanHistory(db, cards, media);
  const answers = new Answers(db, new Candidates(cards));
  const scanning = new Scanning(scanner, answers, media, scanHistory);

  const binders = new Binders(db);
  const entries = new Entries(db, cards, binders);
  const portfolio = new Portfolio(platform);
  const wishlist = new Wishlist(db, cards);

  const support = createSupport(platform, { audit, cards, media, scanHistory, users });
  const feed = new Feed(platform, cards, media);

  return {
    accountDeletion: new AccountDeletion(platform, users, sessions, codeSignIn),
    audit,
    binders,
    blocks: new Blocks(db),
    browsing,
    cardFixes: new CardFixes(platform, cards, audit),
    cardPage: new CardPage(db, cards, audit, support.reportGroups),
    cardPricing,
    cards,
    catalogWriter,
    codeSignIn,
    collectionImport: new CollectionImport(platform, cards),
    entries,
    feed,
    feedSync,
    grades: new Grades(platform, cards, media, new GradingJob(platform, media, scanner)),
    helpAnswers: new SharedTexts(db, audit, 'help-answer'),
    importer,
    media,
    moderation: new Moderation(platform, feed, media, audit),
    movers,
    overview: new ConsoleOverview(platform, support.reportGroups),
    pageScanning: new PageScanning(scanner, answers, media, scanHistory),
    pictureIndex,
    platform,
    portfolio,
    sampleCatalog: new SampleCatalog(platform, catalogWriter),
    samplePictures: new SamplePictures(platform.demo),
    savedReplies: new SharedTexts(db, audit, 'saved-reply'),
    scanHistory,
    scanner,
    scanning,
    sessions,
    socialSignIn: new SocialSignIn(platform, users, sessions),
    support,
    users,
    vendor: createVendor(db, cards),
    vocabulary,
    wishlist,
  };
}
