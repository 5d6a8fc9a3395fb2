import type { Comment, createPost, Post } from '@tcscan/contracts/community';
import type { Page, PageQuery, ParsedRequestOf } from '@tcscan/contracts/endpoint';
import { and, count, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isAnyOf, olderThanCursor, toPage } from '../../db/paging';
import { comments, posts, suspensions, users } from '../../db/schema';
import { newId } from '../../db/schema/columns';
import { found, Refusal } from '../../errors';
import type { Platform } from '../../platform';
import type { RateLimit } from '../../platform/rate-limits';
import type { CardReader } from '../catalog/card-reader';
import type { Media } from '../media/media';
import { authorShownTo } from './blocks';

export const POSTS: RateLimit = { of: 'posts', max: 20, windowMinutes: 10 };
const COMMENTS: RateLimit = { of: 'comments', max: 60, windowMinutes: 10 };

type NewPost = ParsedRequestOf<typeof createPost>['body'];

/** Posts and comments, as each reader may see them. */
export class Feed {
  private readonly db: Database;

  constructor(
    private readonly platform: Platform,
    private readonly cards: CardReader,
    private readonly media: Media,
  ) {
    this.db = platform.db;
  }

  async posts(readerId: string, query: PageQuery): Promise<Page<Post>> {
    const rows = await this.readPosts(readerId, olderThanCursor(posts.id, query), query.limit + 1);
    return toPage(rows, query.limit, ({ id }) => id);
  }

  async post(readerId: string, id: string): Promise<Post> {
    return found((await this.readPosts(readerId, eq(posts.id, id), 1))[0], 'post');
  }

  async comments(readerId: string, postId: string, query: PageQuery): Promise<Page<Comment>> {
    await this.post(readerId, postId);
    const onPage = and(eq(comments.postId, postId), olderThanCursor(comments.id, query));
    return toPage(
      await this.readComments(readerId, onPage, query.limit + 1),
      query.limit,
      ({ id }) => id,
    );
  }

  async addPost(authorId: string, { text, cardId, photoKey }: NewPost): Promise<Post> {
    await this.admitWriter(authorId, POSTS);
    if (photoKey) await this.media.requireOwned(authorId, photoKey, 'photoKey');
    const card = cardId ? (await this.cards.require(cardId)).card : undefined;
    const id = newId();
    await this.db.insert(posts).values({ id, authorId, text, cardId: card?.id, photoKey });
    return this.post(authorId, id);
  }

  async addComment(authorId: string, postId: string, text: string): Promise<Comment> {
    await this.admitWriter(authorId, COMMENTS);
    // Holds off the post's deletion until the comment is in.
    await this.db.select({ id: posts.id }).from(posts).where(eq(posts.id, postId)).for('key share');
    await this.post(authorId, postId);
    const id = newId();
    await this.db.insert(comments).values({ id, postId, authorId, text });
    return found((await this.readComments(authorId, eq(comments.id, id), 1))[0], 'comment');
  }

  async removePost(authorId: string, id: string): Promise<void> {
    const [removed] = await this.db
      .delete(posts)
      .where(and(eq(posts.authorId, authorId), eq(posts.id, id)))
      .returning();
    const { photoKey } = found(removed, 'post');
    if (photoKey) await this.media.remove([photoKey]);
  }

  async removeComment(authorId: string, id: string): Promise<void> {
    const own = and(eq(comments.authorId, authorId), eq(comments.id, id));
    found((await this.db.delete(comments).where(own).returning())[0], 'comment');
  }

  private async admitWriter(userId: string, limit: RateLimit): Promise<void> {
    if (await this.db.$count(suspensions, eq(suspensions.userId, userId))) {
      throw new Refusal('forbidden', 'Your posting is suspended. Write to support about it.');
    }
    await this.platform.spendRate(limit, userId);
  }

  private async readPosts(
    readerId: string,
    which: SQL | undefined,
    limit: number,
  ): Promise<Post[]> {
    const rows = await this.db
      .select({ ...getTableColumns(posts), authorName: users.name })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.authorId))
      .where(and(which, authorShownTo(readerId)))
      .orderBy(desc(posts.id))
      .limit(limit);
    const [cards, counts] = await Promise.all([
      this.cards.byIds(rows.map(({ cardId }) => cardId)),
      this.db
        .select({ postId: comments.postId, total: count() })
        .from(comments)
        .innerJoin(users, eq(users.id, comments.authorId))
        .where(
          and(
            isAnyOf(
              comments.postId,
              rows.map(({ id }) => id),
            ),
            authorShownTo(readerId),
          ),
        )
        .groupBy(comments.postId),
    ]);
    return rows.map((row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      card: cards.get(row.cardId ?? '')?.card ?? null,
      photoUrl: row.photoKey && this.media.urlOf(row.photoKey),
      commentCount: counts.find(({ postId }) => postId === row.id)?.total ?? 0,
    }));
  }

  private async readComments(
    readerId: string,
    which: SQL | undefined,
    limit: number,
  ): Promise<Comment[]> {
    const rows = await this.db
      .select({ ...getTableColumns(comments), authorName: users.name })
      .from(comments)
      .innerJoin(users, eq(users.id, comments.authorId))
      .where(and(which, authorShownTo(readerId)))
      .orderBy(desc(comments.id))
      .limit(limit);
    return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  }
}
