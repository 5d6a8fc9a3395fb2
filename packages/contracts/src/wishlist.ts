import { z } from 'zod';
import { pricedCardSchema } from './cards';
import { endpoint, idParams, idSchema, okSchema, pageOf, pageQuery } from './endpoint';
import { amountInputSchema, typedAmountSchema } from './typed-amount';

const wishlistItemSchema = z.object({
  id: z.string(),
  userId: z.string(),
  cardId: z.string(),
  /** US dollars, at the rate of the day that it was typed. */
  targetPrice: z.number().nullable(),
  targetPriceTyped: typedAmountSchema.nullable(),
  ...pricedCardSchema.shape,
});
export type WishlistItem = z.infer<typeof wishlistItemSchema>;

export const listWishlist = endpoint({
  method: 'GET',
  path: '/wishlist',
  summary: 'The wishlist with current prices, newest first',
  access: 'user',
  query: pageQuery,
  reply: pageOf(wishlistItemSchema),
});

export const addWish = endpoint({
  method: 'POST',
  path: '/wishlist',
  summary: 'Put a card on the wishlist, unless it is there already',
  access: 'user',
  body: z.object({ cardId: idSchema, targetPrice: amountInputSchema.nullish() }),
  reply: wishlistItemSchema.extend({ alreadyListed: z.boolean() }),
});

export const setTargetPrice = endpoint({
  method: 'PATCH',
  path: '/wishlist/:id',
  summary: 'Set or clear a target price',
  access: 'user',
  params: idParams,
  body: z.object({ targetPrice: amountInputSchema.nullable() }),
  reply: wishlistItemSchema,
});

export const removeWish = endpoint({
  method: 'DELETE',
  path: '/wishlist/:id',
  summary: 'Take a card off the wishlist',
  access: 'user',
  params: idParams,
  reply: okSchema,
});
