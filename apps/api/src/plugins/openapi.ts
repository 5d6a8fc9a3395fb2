import { API_PREFIX, type Access, type Endpoint } from '@tcscan/contracts/endpoint';
import { errorReplySchema } from '@tcscan/contracts/errors';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import type { Route } from './route';

const WHO: Record<Access, string> = {
  public: 'Needs no session.',
  user: 'Needs a session.',
  collector: 'Needs the Collector or Pro tier.',
  pro: 'Needs the Pro tier.',
  agent: 'Needs the agent role.',
};

const NONE = z.object({});
const idempotencyHeader = z.object({ 'Idempotency-Key': z.string().optional() });
const errorSchema = errorReplySchema.meta({ id: 'Error' });

function operationOf(endpoint: Endpoint): ZodOpenApiOperationObject {
  const { method, summary, access, params, query, body, multipart, reply } = endpoint;
  const signedIn = access !== 'public';
  const header = signedIn && method !== 'GET' ? idempotencyHeader : NONE;
  return {
    summary,
    description: WHO[access],
    security: signedIn ? [{ bearer: [] }] : [],
    requestParams: { path: params ?? NONE, query: query ?? NONE, header },
    requestBody: body && {
      content: { [multipart ? 'multipart/form-data' : 'application/json']: { schema: body } },
    },
    responses: {
      200: reply
        ? { description: 'Success', content: { 'application/json': { schema: reply } } }
        : { description: 'A file' },
      default: {
        description: 'A refusal',
        content: { 'application/json': { schema: errorSchema } },
      },
    },
  };
}

export function describeRoutes(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const { endpoint } of routes) {
    const path = API_PREFIX + endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operationOf(endpoint) };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Trading card scanner API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      paths,
    },
    { allowEmptySchema: { custom: true, transform: true, pipe: true } },
  );
}
