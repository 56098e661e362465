import { codeFormSchema } from '@basswood/core/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { CodeField } from '~/components/CodeField';
import { api, trpc } from '~/lib/api';
import { showErrorToast, showToast } from '~/lib/toast';
import { useForm } from '~/lib/use-form';
import { setCredentials } from '~/store/auth-store';
import { StepHeading } from './StepHeading';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const form = useForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    shouldAutoSubmit: true,
    onSubmit: async ({ code }) => setCredentials(await api.auth.verifyCode.mutate({ email, code })),
  });
  const resend = useMutation(
    trpc.auth.requestCode.mutationOptions({
      onSuccess: () => showToast('We sent you a new code.', 'success'),
      onError: showErrorToast,
    }),
  );

  return (
    <>
      <StepHeading
        title="Check your e-mail"
        message={`We sent a six-digit code to ${email}. It works for ten minutes.`}
      />
      <View className="gap-3">
        <CodeField
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          {...form.getFieldProps('code')}
        />
        <Button
          label="Sign in"
          variant="primary"
          size="large"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
        <View className="flex-row flex-wrap justify-between">
          <Button label="Use another e-mail" variant="link" onPress={onBack} />
          <Button
            label="Send a new code"
            variant="link"
            isLoading={resend.isPending}
            onPress={() => resend.mutate({ email })}
          />
        </View>
      </View>
    </>
  );
}
