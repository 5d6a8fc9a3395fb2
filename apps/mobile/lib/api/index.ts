export { keyOf } from '@tcscan/contracts/queries';
export { api, backgroundApi } from './client';
export { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery } from './hooks';
export { PRICES_KEPT_MS, seedRead } from './kept-reads';
export { changePages, changeReads, invalidate, queryClient } from './query-client';
