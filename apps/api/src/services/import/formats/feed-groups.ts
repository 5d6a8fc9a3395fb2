import type { Game } from '@tcscan/contracts/games';
import { sql } from 'drizzle-orm';
import { given, lastOfEach, writeStep } from '../../catalog/write/batches';
import type { Row } from '../reading/row';
import { gameOfCategory } from '../reading/vocabulary';
import { OTHER_GAME, readBatches, type Format, type Skip } from './format';

export interface Group {
  id: number;
  game: Game;
  code: string;
  name: string;
  releaseDate: string | null;
  modifiedAt: string | null;
}

export function readGroup(row: Row): Group | Skip {
  const game = gameOfCategory(row.requiredId('categoryId'));
  if (!game) return OTHER_GAME;
  // Where the feed knows no date, it writes the time of its export, and only then with a zone.
  const unknownDate = /T(?!00:00:00).*Z$/.test(row.raw('publishedOn'));
  return {
    id: row.requiredId('groupId'),
    game,
    code: row.text('abbreviation'),
    name: row.required('name'),
    releaseDate: unknownDate ? null : row.day('publishedOn'),
    modifiedAt: row.timestamp('modifiedOn'),
  };
}

export const feedGroupsFormat: Format = {
  name: 'TCGCSV groups',
  columns: ['groupId', 'name', 'categoryId', ['abbreviation', 'publishedOn']],
  dateColumn: 'publishedOn',
  feed: true,
  describesCards: true,
  async load(file, run) {
    for await (const batch of readBatches(file, readGroup)) {
      const groups = given(
        lastOfEach(batch, ({ id }) => id),
        {
          id: 'int',
          game: 'text',
          code: 'text',
          name: 'text',
          releaseDate: 'date',
          modifiedAt: 'text',
        },
      );
      await writeStep(run.db, async () => {
        const changed = await run.db.rows<{ game: Game }>(sql`
          INSERT INTO product_groups AS stored (id, game, code, name, release_date, modified_at)
          SELECT * FROM ${groups}
          ON CONFLICT (id) DO UPDATE
          SET code = excluded.code, name = excluded.name, modified_at = excluded.modified_at,
            release_date = coalesce(excluded.release_date, stored.release_date)
          WHERE (excluded.modified_at < stored.modified_at) IS NOT TRUE
            AND (stored.code, stored.name, stored.modified_at, stored.release_date) IS DISTINCT FROM
              (excluded.code, excluded.name, excluded.modified_at, coalesce(excluded.release_date, stored.release_date))
          RETURNING game`);
        await run.needsLinking(changed);
      });
    }
  },
};
