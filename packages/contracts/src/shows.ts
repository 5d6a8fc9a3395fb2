import { z } from 'zod';
import { bookAmountSchema, denominationSchema, recordCurrencySchema } from './books';
import {
  dateSchema,
  endpoint,
  idParams,
  idSchema,
  okSchema,
  pageOf,
  pageQuery,
  timestampSchema,
  typedText,
} from './endpoint';

export const MAX_EXPENSES = 500;

export const EXPENSE_CATEGORIES = ['table', 'travel', 'lodging', 'supplies', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

const statusSchema = z.enum(['active', 'closed']);

/** The amount is in the show's currency. */
export const newExpenseSchema = z.object({
  id: z.uuid().optional(),
  category: z.enum(EXPENSE_CATEGORIES, { error: 'Choose a category.' }),
  amount: bookAmountSchema,
  note: z.string().trim().max(200, 'A note can have at most 200 characters.').default(''),
});
export type NewExpense = z.output<typeof newExpenseSchema>;

const expenseSchema = newExpenseSchema.extend({ id: z.string(), showId: z.string() });
export type Expense = z.output<typeof expenseSchema>;

const showSchema = denominationSchema.extend({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  startDate: dateSchema,
  status: statusSchema,
  closedAt: timestampSchema.nullable(),
  /** Running while the show is active, final once it is closed. */
  summary: z.object({
    revenue: z.number(),
    costOfGoods: z.number(),
    expenses: z.number(),
    profit: z.number(),
    dealCount: z.number(),
    /** Deals in another currency than the show's. */
    convertedCount: z.number(),
  }),
});
export type Show = z.infer<typeof showSchema>;

const showQuery = pageQuery.extend({ status: statusSchema.optional() });
export type ShowQuery = z.output<typeof showQuery>;

export const listShows = endpoint({
  method: 'GET',
  path: '/shows',
  summary: 'Card shows, newest first',
  access: 'pro',
  query: showQuery,
  reply: pageOf(showSchema),
});

const DATE_RULE = 'Choose the first day of the show.';
const newShowSchema = z.object({
  id: z.uuid().optional(),
  name: typedText('Name', 80),
  startDate: z.iso.date({ error: DATE_RULE }).refine((day) => day >= '1900', DATE_RULE),
  currency: recordCurrencySchema,
});
export type NewShow = z.output<typeof newShowSchema>;

export const createShow = endpoint({
  method: 'POST',
  path: '/shows',
  summary: 'Create a show',
  access: 'pro',
  body: newShowSchema,
  reply: showSchema,
});

const OF_A_SHOW = { access: 'pro', params: idParams } as const;

export const getShow = endpoint({
  ...OF_A_SHOW,
  method: 'GET',
  path: '/shows/:id',
  summary: 'A show with its revenue, cost of goods, expenses and profit',
  reply: showSchema,
});

export const closeShow = endpoint({
  ...OF_A_SHOW,
  method: 'POST',
  path: '/shows/:id/close',
  summary: 'Close out a show, which locks it. A second call does nothing',
  reply: showSchema,
});

export const listExpenses = endpoint({
  ...OF_A_SHOW,
  method: 'GET',
  path: '/shows/:id/expenses',
  summary: "All of a show's expenses, oldest first",
  reply: pageOf(expenseSchema),
});

export const addExpense = endpoint({
  ...OF_A_SHOW,
  method: 'POST',
  path: '/shows/:id/expenses',
  summary: 'Add an expense to an active show',
  body: newExpenseSchema,
  reply: expenseSchema,
});

export const removeExpense = endpoint({
  ...OF_A_SHOW,
  method: 'DELETE',
  path: '/shows/:id/expenses/:expenseId',
  summary: 'Delete an expense of an active show',
  params: idParams.extend({ expenseId: idSchema }),
  reply: okSchema,
});
