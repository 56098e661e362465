import type { OptionProgram } from '@basswood/core/program';
import { writeFloorScheduleCsv, writeProgramCsv } from '@basswood/formats/csv';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { PanelSection } from '~/features/editor/panel/Panel';
import { useSession } from '~/features/editor/session/hooks';
import { saveFile } from '~/lib/save-file';
import { showToast } from '~/lib/toast';

const CSV_EXPORTS = [
  { label: 'By type', writeCsv: writeProgramCsv },
  { label: 'By floor', writeCsv: writeFloorScheduleCsv },
];

export function ExportSection({ optionPrograms }: { optionPrograms: OptionProgram[] }): ReactElement {
  const { getDocument } = useSession();

  function saveCsv({ label, writeCsv }: (typeof CSV_EXPORTS)[number]): void {
    const { scene } = getDocument();
    const name = `${scene.name} areas ${label.toLowerCase()}.csv`;
    saveFile({ name, mimeType: 'text/csv', contents: writeCsv(optionPrograms, scene) }).catch(() =>
      showToast('The file could not be saved. Try again.', 'error'),
    );
  }

  return (
    <PanelSection title="Export as CSV">
      <View className="flex-row gap-2.5">
        {CSV_EXPORTS.map((csvExport) => (
          <Button
            key={csvExport.label}
            label={csvExport.label}
            accessibilityLabel={`Export CSV ${csvExport.label.toLowerCase()}`}
            icon="tray-arrow-up"
            className="flex-1"
            onPress={() => saveCsv(csvExport)}
          />
        ))}
      </View>
    </PanelSection>
  );
}
