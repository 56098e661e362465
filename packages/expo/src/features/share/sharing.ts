import { trpc, type ApiOutputs } from '~/lib/api';
import { queryClient } from '~/lib/query-client';

export type Sharing = ApiOutputs['members']['list'];

export function refreshSharing(): Promise<void> {
  return queryClient.invalidateQueries(trpc.members.list.pathFilter());
}
