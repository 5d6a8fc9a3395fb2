import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { GAME_NAMES, GAMES, type Game } from '@tcscan/contracts/games';
import { Refusal } from '../../errors';
import { isWebUrl } from '../../services/import/download';
import type { Group } from '../../services/import/formats/feed-groups';
import { asFolderUrl, FeedClient } from '../../services/sync/feed-client';
import {
  readContents,
  surveyFeed,
  surveyFolder,
  type FeedContents,
  type Survey,
} from '../../services/sync/survey';
import { readSettings, type Settings } from '../../settings';
import { readControlAddress } from '../control-client';
import { dispatch } from '../dispatch';
import { workDirOf } from '../instance-lock';
import type { Terminal } from '../terminal';
import { ALL, describeSet, gamesIn, listIn, setsIn } from './choices';
import { writeEnvFile } from './env-file';
import { describeNeeds } from './needs';
import { Questions } from './questions';

const ENV_FILE = '.env';
const NONE = 'none';

export interface SetupFlags {
  source?: string;
  games?: string;
  sets?: string;
  pictureHosts?: string;
  rates?: string;
  yes?: boolean;
  sync: boolean;
}

interface Session {
  flags: SetupFlags;
  /** As they were before. Each question starts from them, so that running it again resumes. */
  settings: Settings;
  questions: Questions;
  terminal: Terminal;
  scratch: string;
}

type Checked = { source: string } & (
  { client: FeedClient; contents: FeedContents } | { survey: Survey }
);

/** A folder's whole path, so that the server finds it from anywhere. */
function checkedAddress(name: 'SYNC_SOURCE' | 'RATES_SOURCE', answer: string): string {
  readSettings({ [name]: answer });
  return isWebUrl(answer) ? answer : resolve(answer);
}

function askSource({ flags, settings, questions, terminal, scratch }: Session): Promise<Checked> {
  return questions.ask<Checked>({
    text: "The source: a base URL in TCGCSV's layout, or a folder, whose terms allow your use",
    given: flags.source,
    usual: settings.SYNC_SOURCE ?? '',
    async read(answer) {
      if (!answer) throw new Refusal('invalid', 'No source is built in, so name one (--source).');
      const source = checkedAddress('SYNC_SOURCE', answer);
      terminal.note(`Checking ${source}…`);
      if (!isWebUrl(source)) return { source, survey: await surveyFolder(source) };
      const client = new FeedClient(asFolderUrl(source), new AbortController().signal);
      return {
        source,
        client,
        contents: await readContents(client, gamesIn(flags.games ?? ALL), scratch),
      };
    },
  });
}

function askGames(
  { flags, settings, questions, terminal }: Session,
  { date, games }: FeedContents,
): Promise<Game[]> {
  terminal.print(`The source's prices are ${date ? `of ${date}` : 'undated'}. It has:`);
  for (const [game, { length }] of games)
    terminal.print(
      `  ${game.padEnd(26)}${GAME_NAMES[game]}, ${length} ${length === 1 ? 'set' : 'sets'}`,
    );
  const offered = [...games.keys()];
  const before = settings.SYNC_GAMES.filter((game) => games.has(game));
  return questions.ask({
    text: 'Games, separated by commas',
    given: flags.games,
    usual: before.length > 0 && before.length < offered.length ? before.join() : ALL,
    read: (answer) => gamesIn(answer, offered),
  });
}

function askSets({ flags, settings, questions }: Session, offered: Group[]): Promise<Group[]> {
  const before = offered.filter((set) => settings.SYNC_SETS.some(({ id }) => id === set.id));
  return questions.ask({
    text: 'Sets, by name, code or number (? lists them). New sets join only games with none named',
    given: flags.sets,
    usual: before.map(({ id }) => id).join() || ALL,
    read(answer) {
      if (answer === '?')
        throw new Refusal('invalid', offered.map((set) => `  ${describeSet(set)}`).join('\n'));
      return setsIn(answer, offered);
    },
  });
}

async function askFeedChoice(
  session: Session,
  checked: Checked,
): Promise<{ survey: Survey; chosen: Record<string, string> }> {
  if ('survey' in checked) {
    if (session.flags.games ?? session.flags.sets)
      throw new Refusal(
        'invalid',
        'A folder is imported whole: --games and --sets are for a base URL.',
      );
    return { survey: checked.survey, chosen: {} };
  }
  const { client, contents } = checked;
  const picked = await askGames(session, contents);
  const setsOf = (some: Game[]): Group[] => some.flatMap((game) => contents.games.get(game) ?? []);
  const sets = await askSets(session, setsOf(picked));
  const hasSets = (game: Game): boolean => sets.some((set) => set.game === game);
  // --sets alone means those sets, not those and every other game.
  const games =
    session.flags.sets && !session.flags.games && sets.length > 0 ? picked.filter(hasSets) : picked;
  const fetched = setsOf(games).filter((set) => sets.includes(set) || !hasSets(set.game));
  return {
    survey: await surveyFeed(client, fetched, session.scratch),
    chosen: {
      SYNC_GAMES: games.length < GAMES.length ? games.join() : '',
      SYNC_SETS: sets.map(({ game, id }) => `${game}:${id}`).join(),
    },
  };
}

async function askPictureHosts(
  { flags, settings, questions, terminal }: Session,
  survey: Survey,
): Promise<string[]> {
  const hosts = new Set([...settings.PICTURE_HOSTS, ...listIn(flags.pictureHosts ?? '')]);
  for (const host of survey.picturesByHost.keys()) {
    if (hosts.has(host) || hosts.has(new URL(`http://${host}`).hostname)) continue;
    const given = flags.pictureHosts === undefined ? flags.yes : false;
    if (await questions.confirm(`Fetch pictures from ${host}?`, given, questions.asks))
      hosts.add(host);
    else
      terminal.print(
        `No pictures will come from ${host}. To allow it, add --picture-hosts ${host}.`,
      );
  }
  return [...hosts];
}

async function askAll(
  session: Session,
): Promise<{ chosen: Record<string, string>; start: boolean }> {
  const { flags, settings, questions, terminal } = session;
  const checked = await askSource(session);
  const { survey, chosen } = await askFeedChoice(session, checked);
  if (survey.sets > 0)
    for (const line of await describeNeeds(survey, settings.DATA_DIR)) terminal.print(line);
  const hosts = await askPictureHosts(session, survey);
  const rates = await questions.ask({
    text: "Exchange rates: the URL or path of the European Central Bank's daily file",
    given: flags.rates,
    usual: settings.RATES_SOURCE ?? NONE,
    read: (answer) => (answer === NONE ? '' : checkedAddress('RATES_SOURCE', answer)),
  });
  return {
    chosen: {
      SYNC_SOURCE: checked.source,
      ...chosen,
      PICTURE_HOSTS: hosts.join(),
      RATES_SOURCE: rates,
    },
    start: await questions.confirm(
      'Start the first sync now?',
      flags.sync ? undefined : false,
      true,
    ),
  };
}

/** Chooses a source, writes it to `.env`, and runs the first sync. */
export async function setup(
  flags: SetupFlags,
  settings: Settings,
  terminal: Terminal,
): Promise<boolean> {
  const scratch = await mkdtemp(join(tmpdir(), 'tcscan-setup-'));
  const questions = new Questions(terminal, flags.source === undefined && !flags.yes);
  const { chosen, start } = await askAll({ flags, settings, questions, terminal, scratch }).finally(
    () => {
      questions.close();
      return rm(scratch, { recursive: true, force: true });
    },
  );

  const updated = readSettings({ ...process.env, ...chosen });
  const outranked = await writeEnvFile(resolve(ENV_FILE), chosen);
  terminal.print(`Wrote ${resolve(ENV_FILE)}.`);
  for (const name of outranked)
    terminal.note(
      `${name} is also set in the environment, which outranks ${ENV_FILE}. Unset it there.`,
    );
  const serving = (await readControlAddress(workDirOf(settings)))?.serving;
  const daily = `${serving ? 'Restart the server, and it' : 'tcscan serve'} syncs each day.`;
  if (!start) {
    terminal.print(`tcscan sync fetches the catalog now. ${daily}`);
    return true;
  }

  terminal.note('This can be stopped at any time; tcscan sync goes on from there.');
  const { SYNC_SOURCE, SYNC_GAMES, SYNC_SETS, RATES_SOURCE, PICTURE_HOSTS } = updated;
  const options = { settings: { SYNC_SOURCE, SYNC_GAMES, SYNC_SETS, RATES_SOURCE, PICTURE_HOSTS } };
  const succeeded = await dispatch({ name: 'sync', options }, updated, terminal);
  terminal.print(
    succeeded ? `Done. ${daily}` : 'Not everything is in yet. tcscan sync fetches what is missing.',
  );
  return succeeded;
}
