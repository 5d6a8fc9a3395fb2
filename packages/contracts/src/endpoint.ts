import { z } from 'zod';

export const API_PREFIX = '/api/v1';

/** Who may call an endpoint. `collector` admits Pro too. */
export type Access = 'public' | 'user' | 'collector' | 'pro' | 'agent';

/** One HTTP call, declared once. The router, the OpenAPI document and the clients all read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below API_PREFIX, with `:name` segments. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body travels as multipart form data. */
  multipart?: true;
  /** The limit of a form whose `file` is not a photo. */
  maxFileMb?: number;
  /** Absent when the reply is a file. */
  reply?: z.ZodType;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = {
  [P in Part & keyof E as P extends 'query' ? never : P]: z.input<E[P]>;
} & { [P in 'query' & keyof E]?: z.input<E[P]> };

/** What a handler receives, after parsing. */
export type ParsedRequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E['reply']>
  : Response;

export const idSchema = z.string().min(1).max(200);
export const idParams = z.object({ id: idSchema });
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
export const okSchema = z.object({ ok: z.literal(true) });
export const OK = { ok: true } as const;

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Text that a person types: trimmed, required, and bounded with a message fit for its field. */
export function typedText(label: string, maxLength: number): z.ZodString {
  return z
    .string({ error: `${label} is required.` })
    .trim()
    .min(1, `${label} is required.`)
    .max(maxLength, `${label} can have at most ${maxLength} characters.`);
}
