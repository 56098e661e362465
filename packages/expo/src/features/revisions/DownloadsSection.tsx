import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { IconButton } from '~/components/IconButton';
import { ListRow } from '~/components/ListRow';
import { PanelSection } from '~/features/editor/panel/Panel';
import { API_URL } from '~/lib/api-url';
import { showErrorToast } from '~/lib/toast';
import { PLUGIN_DOWNLOADS } from './plugin-downloads';

export function DownloadsSection(): ReactElement {
  return (
    <PanelSection title="Get a plugin">
      <View>
        {PLUGIN_DOWNLOADS.map(({ host, fileName, instruction }) => (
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
