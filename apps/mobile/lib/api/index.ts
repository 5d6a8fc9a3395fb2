export { api } from './client';
export { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery } from './hooks';
export { invalidate, keyOf, queryClient } from './query-client';
