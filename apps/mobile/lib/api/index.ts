export { keyOf } from '@tcscan/contracts/queries';
export { api } from './client';
export { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery } from './hooks';
export { invalidate, queryClient } from './query-client';
