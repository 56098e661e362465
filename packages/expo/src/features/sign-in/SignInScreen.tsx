import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FormScreen } from '~/components/FormScreen';
import { ModelIllustration } from '~/components/illustration/ModelIllustration';
import { Text } from '~/components/Text';
import { useLayout } from '~/lib/use-layout';
import { useAuthStore } from '~/store/auth-store';
import { CodeStep } from './CodeStep';
import { DisplayNameStep } from './DisplayNameStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ isInvited }: { isInvited: boolean }): ReactElement {
  const { isWide } = useLayout();
  return (
    <View className="flex-1 flex-row">
      {isWide && (
        <View className="my-gutter ml-gutter w-[55%] gap-4 rounded-sheet bg-well p-12">
          <ModelIllustration name="courtyardBlock" className="flex-1" />
          <Text tone="muted" className="text-center">
            Shape solids and voids together, then compare options by area, sun and section.
          </Text>
        </View>
      )}
      <FormScreen>
        <CurrentStep isInvited={isInvited} />
      </FormScreen>
    </View>
  );
}

function CurrentStep({ isInvited }: { isInvited: boolean }): ReactElement {
  const hasToken = useAuthStore(({ token }) => token !== null);
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  if (hasToken) return <DisplayNameStep />;
  if (isCodeSent) return <CodeStep email={email} onBack={() => setProgress({ email, isCodeSent: false })} />;
  return (
    <EmailStep
      initialEmail={email}
      isInvited={isInvited}
      onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
