import { accountSchema } from '@basswood/core/accounts';
import { queryOptions } from '@tanstack/react-query';
import { setAccount } from '~/store/auth-store';
import { api, trpc, type ApiInputs } from './api';
import { queryClient } from './query-client';

/** Fetching also updates the stored account, which another device may have changed. */
export const accountQueryOptions = queryOptions({
  queryKey: trpc.account.get.queryKey(),
  async queryFn({ signal }) {
    const details = await api.account.get.query(undefined, { signal });
    setAccount(accountSchema.parse(details));
    return details;
  },
});

export async function updateAccount(changes: ApiInputs['account']['update']): Promise<void> {
  // A fetch that is in flight would restore the old values.
  await queryClient.cancelQueries(accountQueryOptions);
  setAccount(await api.account.update.mutate(changes));
}
