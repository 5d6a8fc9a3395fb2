import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { giveWay } from '../../catalog/write/batches';
import { Tally } from '../report';

const ASK_AGAIN_AFTER_DAYS = 7;
const LINKS_PER_READ = 2000;
const LINKS_PER_COUNT = 20_000;

/** A card of a set that is just out is scanned about as often as an old one of 30 times its price. */
const NEW_SET_WEIGHT = 30;
const NEW_FOR_DAYS = 365;
/** Lets the sets' age order cards that have no price. */
const LEAST_CENTS = 10;

interface QueuedLink {
  id: number;
  cents: number | null;
  daysOut: number | null;
  askedBefore: boolean;
}

function worthOf({ cents, daysOut, askedBefore }: QueuedLink): number {
  const newness = daysOut === null ? 0 : Math.exp(-Math.max(daysOut, 0) / NEW_FOR_DAYS);
  return askedBefore ? 0 : ((cents ?? 0) + LEAST_CENTS) * (1 + NEW_SET_WEIGHT * newness);
}

const isDue = sql`(missing_on > current_date - ${ASK_AGAIN_AFTER_DAYS}::int) IS NOT TRUE`;

/** How many links wait at each host. */
export async function queuedHosts(db: Database): Promise<{ host: string; links: number }[]> {
  const hosts = new Tally();
  for (let after = 0; ; await giveWay()) {
    const part = await db.rows<{ host: string; links: number; last: number }>(sql`
      SELECT host, count(*) FILTER (WHERE ${isDue})::int AS links, max(id) AS last FROM (
        SELECT id, host, missing_on FROM picture_links WHERE id > ${after} ORDER BY id LIMIT ${LINKS_PER_COUNT}
      ) part GROUP BY host`);
    if (part.length === 0) return [...hosts].map(([host, links]) => ({ host, links }));
    for (const { host, links, last } of part) {
      hosts.add(host, links);
      after = Math.max(after, last);
    }
  }
}

/** The ids of a host's links that are due, the newest and dearest cards' first. */
export async function linksInOrder(db: Database, host: string): Promise<number[]> {
  const due: [id: number, worth: number][] = [];
  for (let after = 0; ; await giveWay()) {
    const links = await db.rows<QueuedLink>(sql`
      SELECT id, missing_on IS NOT NULL AS "askedBefore",
        (SELECT current_date - release_date FROM printings WHERE id = link.printing_id) AS "daysOut",
        (SELECT max(market) FROM cards JOIN prices ON card_id = id WHERE printing_id = link.printing_id) AS cents
      FROM picture_links link WHERE id > ${after} AND host = ${host} AND ${isDue}
      ORDER BY id LIMIT ${LINKS_PER_READ}`);
    const last = links.at(-1);
    if (!last) return due.sort(([, a], [, b]) => b - a).map(([id]) => id);
    for (const link of links) due.push([link.id, worthOf(link)]);
    after = last.id;
  }
}
