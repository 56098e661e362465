import { joinFormSchema } from '@basswood/core/accounts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { CodeField } from '~/components/CodeField';
import { FormScreen } from '~/components/FormScreen';
import { IconButton } from '~/components/IconButton';
import { ModelIllustration } from '~/components/illustration/ModelIllustration';
import { ScreenHeading } from '~/components/ScreenHeading';
import { refreshSceneList } from '~/features/scenes/scene-list';
import { api } from '~/lib/api';
import { useForm } from '~/lib/use-form';
import { useRootNavigation, type ScreenProps } from '~/navigation/routes';

export function JoinScreen({ route, navigation }: ScreenProps<'Join'>): ReactElement {
  const linkedCode = route.params?.code;
  return (
    <FormScreen
      header={
        <IconButton
          icon="arrow-left"
          label="Back to scenes"
          className="mb-1 ml-gutter mt-3 lg:mt-gutter"
          onPress={() => navigation.popTo('Tabs')}
        />
      }
    >
      <ModelIllustration name="courtyardBlock" className="max-h-64 grow" />
      <ScreenHeading
        title="Join a scene"
        message="Ask its owner or an editor for the six-character code. They will find it under Share."
      />
      <JoinForm key={linkedCode} linkedCode={linkedCode} />
    </FormScreen>
  );
}

function JoinForm({ linkedCode }: { linkedCode: string | undefined }): ReactElement {
  const navigation = useRootNavigation();
  const form = useForm({
    schema: joinFormSchema,
    initialValues: { code: linkedCode ?? '' },
    shouldAutoSubmit: linkedCode !== undefined,
    async onSubmit({ code }) {
      const { sceneId } = await api.scenes.join.mutate({ code });
      void refreshSceneList();
      // popTo replaces this screen, and reuses an editor that a link interrupted.
      if (navigation.isFocused()) navigation.popTo('Editor', { sceneId });
    },
  });

  return (
    <View className="gap-3 pb-16">
      <CodeField
        label="Invite code"
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus={linkedCode === undefined}
        inputClassName="web:uppercase"
        {...form.getFieldProps('code')}
      />
      <Button
        label="Join"
        variant="primary"
        size="large"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </View>
  );
}
