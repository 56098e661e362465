import { displayNameFormSchema } from '@basswood/core/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { TextField } from '~/components/TextField';
import { updateAccount } from '~/lib/account';
import { useForm } from '~/lib/use-form';
import { StepHeading } from './StepHeading';

export function DisplayNameStep(): ReactElement {
  const form = useForm({
    schema: displayNameFormSchema,
    initialValues: { displayName: '' },
    onSubmit: updateAccount,
  });

  return (
    <>
      <StepHeading
        title="What should we call you?"
        message="People in your scenes see this beside your cursor."
      />
      <View className="gap-3">
        <TextField
          label="Display name"
          icon="account-outline"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          autoFocus
          {...form.getFieldProps('displayName')}
        />
        <Button
          label="Continue"
          variant="primary"
          size="large"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </View>
    </>
  );
}
