import type { ReplyOf } from '@tcscan/contracts/endpoint';
import { getServerInfo } from '@tcscan/contracts/system';
import { useApiQuery } from './api';

export function useServerInfo(): ReplyOf<typeof getServerInfo> | undefined {
  return useApiQuery(getServerInfo, {}, { staleTime: 10 * 60_000 }).data;
}
