import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { ErrorText } from '~/components/ErrorText';
import { Text } from '~/components/Text';
import { api, trpc } from '~/lib/api';
import { getErrorMessage } from '~/lib/errors';
import { setCredentials } from '~/store/auth-store';
import { getProviderIcon, requestGrant, type IdentityProvider } from './identity-providers';

async function signInWithProvider(provider: IdentityProvider): Promise<void> {
  const grant = await requestGrant(provider);
  if (grant) setCredentials(await api.auth.signInWithProvider.mutate(grant));
}

/** One button for each provider that the server has configured. */
export function ProviderButtons(): ReactElement | null {
  const { data: providers = [] } = useQuery(trpc.auth.providers.queryOptions());
  const signIn = useMutation({ mutationFn: signInWithProvider });
  if (providers.length === 0) return null;

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-hairline" />
        <Text variant="caption">or continue with</Text>
        <View className="h-px flex-1 bg-hairline" />
      </View>
      <View className="flex-row flex-wrap gap-3">
        {providers.map((provider) => (
          <Button
            key={provider.id}
            label={provider.label}
            accessibilityLabel={`Continue with ${provider.label}`}
            icon={getProviderIcon(provider)}
            size="large"
            isLoading={signIn.isPending && signIn.variables.id === provider.id}
            onPress={() => signIn.mutate(provider)}
            className="min-w-[45%] grow"
          />
        ))}
      </View>
      <ErrorText message={signIn.error && getErrorMessage(signIn.error)} />
    </>
  );
}
