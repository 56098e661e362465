import { emailFormSchema } from '@basswood/core/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { ModelIllustration } from '~/components/illustration/ModelIllustration';
import { Text } from '~/components/Text';
import { TextField } from '~/components/TextField';
import { api } from '~/lib/api';
import { useForm } from '~/lib/use-form';
import { useLayout } from '~/lib/use-layout';
import { useAuthStore } from '~/store/auth-store';
import { ProviderButtons } from './ProviderButtons';
import { StepHeading } from './StepHeading';

interface EmailStepProps {
  initialEmail: string;
  isInvited: boolean;
  onCodeSent: (email: string) => void;
}

function getGreeting(isInvited: boolean, hasExpired: boolean): string {
  if (isInvited) return 'Sign in to join the scene you were invited to.';
  return hasExpired ? 'Sign in again to carry on. Your work is safe.' : 'Study models you build together.';
}

export function EmailStep({ initialEmail, isInvited, onCodeSent }: EmailStepProps): ReactElement {
  const { isWide, isLandscape } = useLayout();
  const hasExpired = useAuthStore((state) => state.hasExpired);
  const form = useForm({
    schema: emailFormSchema,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await api.auth.requestCode.mutate({ email });
      onCodeSent(email);
    },
  });

  return (
    <>
      <StepHeading title="Basswood" message={getGreeting(isInvited, hasExpired)} />
      {!isWide && !isLandscape && (
        <ModelIllustration name="courtyardBlock" className="max-h-96 min-h-24 grow" />
      )}
      <View className="gap-3">
        <TextField
          label="E-mail"
          icon="email-outline"
          placeholder="name@studio.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          {...form.getFieldProps('email')}
        />
        <Button
          label="Send me a code"
          variant="primary"
          size="large"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
        <ProviderButtons />
        <Text variant="caption" className="mt-1 text-center">
          New here? Signing in makes your account.
        </Text>
      </View>
    </>
  );
}
