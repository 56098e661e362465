import type { Result } from '@basswood/core/records';
import { formatNumber } from '@basswood/core/units';
import {
  createDrawing,
  DRAWING_SCALES,
  layOutSheet,
  suggestScale,
  writeDxf,
  writeSvg,
  type Drawing,
  type DrawingScale,
} from '@basswood/formats/drawing';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { Dialog } from '~/components/Dialog';
import { DialogActions } from '~/components/DialogActions';
import { ErrorText } from '~/components/ErrorText';
import { SegmentedControl } from '~/components/SegmentedControl';
import { StateMessage } from '~/components/StateMessage';
import { Text } from '~/components/Text';
import { useSession } from '~/features/editor/session/hooks';
import type { EditorSession } from '~/features/editor/session/types';
import type { OutputFile } from '~/lib/output-file';
import { saveFile } from '~/lib/save-file';
import { getPaneOptionId } from '~/store/editor-store';
import { createPlanSetting } from './section-actions';
import { getSectionStore, selectSetting } from './section-store';

type DrawingFormat = 'svg' | 'dxf';

const FORMAT_OPTIONS = [
  { value: 'svg', label: 'SVG to print' },
  { value: 'dxf', label: 'DXF for CAD' },
] as const;

/** Lets the dialog appear before the work starts, which takes a moment for a large model. */
const DRAWING_DELAY_MS = 50;

/** In Compare this draws the changed option. While the section is off, it draws a floor plan. */
function createCurrentDrawing(session: EditorSession): Result<Drawing> {
  const { scene, options } = session.getDocument();
  const optionId = getPaneOptionId(session.store.getState(), 'after');
  const setting = selectSetting(getSectionStore(session).getState());
  return createDrawing({
    scene,
    option: options.get(optionId)!,
    solid: session.solids.getSolid(optionId),
    placement: setting.enabled ? setting : createPlanSetting(session),
  });
}

function createFile(drawing: Drawing, format: DrawingFormat, scale: DrawingScale): OutputFile {
  const name = `${drawing.sceneName} - ${drawing.optionName} - ${drawing.title}.${format}`;
  return format === 'svg'
    ? { name, mimeType: 'image/svg+xml', contents: writeSvg(drawing, scale) }
    : { name, mimeType: 'image/vnd.dxf', contents: writeDxf(drawing) };
}

function describePaper({ extent, units }: Drawing, scale: DrawingScale): string {
  const { name, width, height } = layOutSheet(extent, scale, units);
  if (name === null)
    return `Needs a ${formatNumber(width)} × ${formatNumber(height)} mm sheet, larger than any standard paper.`;
  return `${scale.label} fits ${name} ${width > height ? 'landscape' : 'portrait'}. Print at 100% to keep the scale.`;
}

function ExportForm({ drawing, onClose }: { drawing: Drawing; onClose: () => void }): ReactElement {
  const [format, setFormat] = useState<DrawingFormat>('svg');
  const [scale, setScale] = useState(() => suggestScale(drawing.extent, drawing.units));
  const scales = DRAWING_SCALES[drawing.units];
  const saving = useMutation({
    mutationFn: () => saveFile(createFile(drawing, format, scale)),
    networkMode: 'always',
    onSuccess: onClose,
  });

  return (
    <>
      <View className="gap-2">
        <Text variant="label">Format</Text>
        <SegmentedControl label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      </View>
      <View className="gap-2">
        <Text variant="label">Scale</Text>
        <SegmentedControl
          label="Scale"
          options={scales.map(({ shortLabel }, index) => ({ value: index, label: shortLabel }))}
          value={scales.indexOf(scale)}
          onChange={(index) => setScale(scales[index])}
          isDisabled={format === 'dxf'}
        />
        <Text variant="caption">
          {format === 'svg'
            ? describePaper(drawing, scale)
            : `Full size, in ${drawing.units === 'm' ? 'metres' : 'feet'}, on named layers.`}
        </Text>
      </View>
      <ErrorText message={saving.isError ? 'The drawing could not be saved. Try again.' : undefined} />
      <DialogActions
        confirmLabel="Export"
        isLoading={saving.isPending}
        onConfirm={saving.mutate}
        onCancel={onClose}
      />
    </>
  );
}

export function ExportDrawingDialog({ onClose }: { onClose: () => void }): ReactElement {
  const session = useSession();
  const [result, setResult] = useState<Result<Drawing> | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setResult(createCurrentDrawing(session)), DRAWING_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [session]);

  const message = result?.ok ? `${result.value.optionName} · ${result.value.title}` : result?.reason;
  return (
    <Dialog title="Export drawing" message={message} onClose={onClose}>
      {result === null && <StateMessage kind="loading" title="Drawing…" />}
      {result?.ok === false && <Button label="Close" onPress={onClose} />}
      {result?.ok && <ExportForm drawing={result.value} onClose={onClose} />}
    </Dialog>
  );
}
