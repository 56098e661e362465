import { formatCount } from '@basswood/core/units';
import { runTask } from '@basswood/formats/progress';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Button } from '~/components/Button';
import { CancelableProgress } from '~/components/CancelableProgress';
import { useSession } from '~/features/editor/session/hooks';
import { saveFile } from '~/lib/save-file';
import { showErrorToast, showToast } from '~/lib/toast';
import { createExportFile, type ExportRequest } from './export-file';

/** Writes and offers the file, showing its progress meanwhile. Unmounting cancels the export. */
export function ExportButton({ request }: { request: ExportRequest }): ReactElement {
  const session = useSession();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportFile(): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      const { file, failedVolumeCount } = await runTask(createExportFile(session.getDocument(), request), {
        signal,
        onProgress: setProgress,
      });
      await saveFile(file);
      if (failedVolumeCount > 0) {
        showToast(
          `The file leaves out ${formatCount(failedVolumeCount, 'volume')} that could not be built.`,
          'error',
        );
      }
    } catch (error) {
      if (!signal.aborted) showErrorToast(error);
    }
    setProgress(null);
  }

  if (progress !== null) {
    return (
      <CancelableProgress
        label="Exporting"
        progress={progress}
        onCancel={() => controllerRef.current?.abort()}
      />
    );
  }
  return (
    <Button
      label={request.format === 'gltf' ? 'Export glTF' : 'Export OBJ'}
      icon="tray-arrow-up"
      variant="primary"
      size="compact"
      onPress={exportFile}
    />
  );
}
