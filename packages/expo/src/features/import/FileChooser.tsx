import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '~/components/Button';
import { CancelableProgress } from '~/components/CancelableProgress';
import { ErrorText } from '~/components/ErrorText';
import { Text } from '~/components/Text';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useSession } from '~/features/editor/session/hooks';
import { getImportErrorMessage } from './error-message';
import { useImportState } from './hooks';
import { getImportController } from './import-controller';
import { PermissionError, pickDocuments, pickPhoto } from './pickers';

export function FileChooser(): ReactElement {
  const { startImport, abortWork } = getImportController(useSession());
  const { readProgress, error } = useImportState((state) => state);

  if (readProgress !== null) {
    return (
      <PanelSection>
        <CancelableProgress label="Reading the file" progress={readProgress} onCancel={abortWork} />
      </PanelSection>
    );
  }
  return (
    <PanelSection>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Choose files"
          icon="folder-outline"
          variant="primary"
          size="compact"
          className="grow"
          onPress={() => startImport(pickDocuments)}
        />
        <Button
          label="Photos"
          icon="image-outline"
          size="compact"
          className="grow"
          onPress={() => startImport(pickPhoto)}
        />
      </View>
      <ErrorText message={error ? getImportErrorMessage(error) : null} />
      {error instanceof PermissionError && (
        <Button label="Open Settings" size="compact" onPress={() => Linking.openSettings()} />
      )}
      <Text variant="caption">
        OBJ or glTF, or a PNG or JPEG plan, up to 50 MB. Select a model together with its .mtl or .bin file
        and its textures.
      </Text>
    </PanelSection>
  );
}
