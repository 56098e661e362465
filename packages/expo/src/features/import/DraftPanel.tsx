import { formatCount } from '@basswood/core/units';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/Button';
import { CancelableProgress } from '~/components/CancelableProgress';
import { ErrorText } from '~/components/ErrorText';
import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Panel, PanelSection } from '~/features/editor/panel/Panel';
import { useSession } from '~/features/editor/session/hooks';
import type { PlacedReference } from '~/three/references/placed-reference';
import { getImportErrorMessage } from './error-message';
import { useImportState } from './hooks';
import { getImportController } from './import-controller';
import { placeDraft, type ImportDraft } from './import-draft';
import { validatePlacement } from './placement';
import { frameBounds } from './reference-actions';
import { getReferenceStore } from './reference-store';
import { FORMAT_LABELS, REFERENCE_ICONS } from './reference-text';
import { ImageSetupFields, ModelSetupFields } from './SetupFields';

const MAX_LISTED_WARNINGS = 3;

/** Shows and frames `preview` in the viewport while the component is mounted. */
function usePreview(preview: PlacedReference | null): void {
  const session = useSession();
  useEffect(() => {
    if (!preview) return;
    const store = getReferenceStore(session);
    store.setState({ preview, selectedId: null });
    frameBounds(session, preview.bounds);
    return () => store.setState({ preview: null });
  }, [session, preview]);
}

function Warnings({ warnings }: { warnings: readonly string[] }): ReactElement {
  const unlistedCount = warnings.length - MAX_LISTED_WARNINGS;
  return (
    <View role="status" className="flex-row gap-2 rounded-field bg-well p-3">
      <Icon name="alert-outline" size={18} />
      <View className="flex-1 gap-1">
        {warnings.slice(0, MAX_LISTED_WARNINGS).map((warning) => (
          <Text key={warning} variant="caption" tone="ink">
            {warning}
          </Text>
        ))}
        {unlistedCount > 0 && <Text variant="caption">And {unlistedCount} more.</Text>}
      </View>
    </View>
  );
}

function DraftActions({ refusal }: { refusal: string | null }): ReactElement {
  const { addDraftToScene, abortWork, discardImport } = getImportController(useSession());
  const { isUploading, error } = useImportState((state) => state);
  const failure = error ? `Nothing was added. ${getImportErrorMessage(error)}` : null;

  if (isUploading) return <CancelableProgress label="Uploading" onCancel={abortWork} />;
  return (
    <>
      <ErrorText message={refusal ?? failure} />
      <View className="flex-row gap-3">
        <Button label="Discard" size="compact" className="flex-1" onPress={discardImport} />
        <Button
          label={failure ? 'Try again' : 'Add to scene'}
          variant="primary"
          size="compact"
          className="flex-1"
          isDisabled={refusal !== null}
          onPress={addDraftToScene}
        />
      </View>
    </>
  );
}

export function DraftPanel({ draft }: { draft: ImportDraft }): ReactElement {
  const { updateSetup } = getImportController(useSession());
  const isUploading = useImportState((state) => state.isUploading);
  const placed = useMemo(() => placeDraft(draft), [draft]);
  const validation = validatePlacement(placed.asset.bounds, placed.reference);
  usePreview(validation.ok ? placed : null);

  const { fields, source, setup, warnings } = draft;
  const SetupFields = fields.type === 'model' ? ModelSetupFields : ImageSetupFields;
  const triangleText = 'model' in source ? ` · ${formatCount(source.model.triangles, 'triangle')}` : '';
  return (
    <Panel
      title={fields.name}
      subtitle={FORMAT_LABELS[fields.format] + triangleText}
      icon={REFERENCE_ICONS[fields.type]}
      footer={<DraftActions refusal={validation.ok ? null : validation.reason} />}
    >
      <PanelSection>
        {warnings.length > 0 && <Warnings warnings={warnings} />}
        <SetupFields placed={placed} setup={setup} isDisabled={isUploading} onChange={updateSetup} />
      </PanelSection>
    </Panel>
  );
}
