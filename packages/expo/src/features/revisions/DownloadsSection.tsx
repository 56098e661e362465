import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { IconButton } from '~/components/IconButton';
import { ListRow } from '~/components/ListRow';
import { PanelSection } from '~/features/editor/panel/Panel';
import { API_URL } from '~/lib/api-url';
import { showErrorToast } from '~/lib/toast';

const PLUGINS = [
  { host: 'Revit', fileName: 'basswood-revit.zip', instruction: 'Unzip into pyRevit’s Extensions folder' },
  { host: 'Rhino', fileName: 'basswood-rhino.zip', instruction: 'Unzip into the PythonPlugIns folder' },
  { host: 'SketchUp', fileName: 'basswood-sketchup.rbz', instruction: 'Install with Extension Manager' },
  { host: 'Unity', fileName: 'basswood-unity.tgz', instruction: 'Add as a tarball in Package Manager' },
  { host: 'BIM 360', fileName: 'basswood-bim360.tgz', instruction: 'A command that installs with npm' },
];

export function DownloadsSection(): ReactElement {
  return (
    <PanelSection title="Get a plugin">
      <View>
        {PLUGINS.map(({ host, fileName, instruction }) => (
          <ListRow
            key={host}
            title={host}
            subtitle={instruction}
            trailing={
              <IconButton
                icon="tray-arrow-down"
                label={`Download the ${host} plugin`}
                variant="flat"
                onPress={() => Linking.openURL(`${API_URL}/downloads/${fileName}`).catch(showErrorToast)}
              />
            }
          />
        ))}
      </View>
    </PanelSection>
  );
}
