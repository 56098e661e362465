import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { ListRow } from '~/components/ListRow';
import { Pill } from '~/components/Pill';
import { getProviderIcon, requestGrant, type IdentityProvider } from '~/features/sign-in/identity-providers';
import { accountQueryOptions } from '~/lib/account';
import { api, trpc } from '~/lib/api';
import { queryClient } from '~/lib/query-client';
import { showErrorToast } from '~/lib/toast';
import { SettingsGroup } from './SettingsGroup';

async function linkProvider(provider: IdentityProvider): Promise<void> {
  const grant = await requestGrant(provider);
  if (!grant) return;
  await api.account.linkProvider.mutate(grant);
  await queryClient.invalidateQueries(accountQueryOptions);
}

/** Adds a social login to this account. Without a link, a social login opens a separate account. */
export function LinkedProviders(): ReactElement | null {
  const { data: providers = [] } = useQuery(trpc.auth.providers.queryOptions());
  const { data: account } = useQuery(accountQueryOptions);
  const link = useMutation({ mutationFn: linkProvider, onError: showErrorToast });
  if (!account || providers.length === 0) return null;

  return (
    <SettingsGroup title="Other ways to sign in">
      {providers.map((provider) => (
        <ListRow
          key={provider.id}
          icon={getProviderIcon(provider)}
          title={provider.label}
          trailing={
            account.linkedProviderIds.includes(provider.id) ? (
              <Pill icon="check" label="Connected" />
            ) : (
              <Button
                label="Connect"
                accessibilityLabel={`Connect ${provider.label}`}
                variant="link"
                isLoading={link.isPending && link.variables.id === provider.id}
                onPress={() => link.mutate(provider)}
              />
            )
          }
        />
      ))}
    </SettingsGroup>
  );
}
