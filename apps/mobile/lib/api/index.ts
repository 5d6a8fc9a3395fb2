export { keyOf } from '@tcscan/contracts/queries';
export { api, backgroundApi } from './client';
export { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery } from './hooks';
export { changePages, changeReads, invalidate, queryClient } from './query-client';
