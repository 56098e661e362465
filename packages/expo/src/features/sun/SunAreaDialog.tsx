import { nameSchema, type SunArea } from '@basswood/core/records';
import { readThresholdHours } from '@basswood/core/sun';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Dialog } from '~/components/Dialog';
import { DialogActions } from '~/components/DialogActions';
import { TextField } from '~/components/TextField';
import { useSession } from '~/features/editor/session/hooks';
import { createReaderSchema } from '~/lib/reader-schema';
import { useForm } from '~/lib/use-form';
import { submitSunAreas } from './sun-actions';

const areaFormSchema = z.object({ name: nameSchema, thresholdHours: createReaderSchema(readThresholdHours) });

/** Edits `area`, and adds it to the scene if it is not there yet. */
export function SunAreaDialog({ area, onClose }: { area: SunArea; onClose(): void }): ReactElement {
  const session = useSession();
  const form = useForm({
    schema: areaFormSchema,
    initialValues: { name: area.name, thresholdHours: String(area.thresholdHours) },
    async onSubmit(fields) {
      const savedArea = { ...area, ...fields };
      submitSunAreas(session, (areas) =>
        areas.some(({ id }) => id === area.id)
          ? areas.map((other) => (other.id === area.id ? savedArea : other))
          : [...areas, savedArea],
      );
      onClose();
    },
  });

  return (
    <Dialog
      title="Sun area"
      message="Each option shows the share of this area that gets enough direct sun."
      onClose={onClose}
      hasUnsavedInput={form.isDirty}
    >
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        {...form.getFieldProps('name')}
      />
      <TextField
        label="Hours of sun needed"
        inputMode="decimal"
        selectTextOnFocus
        {...form.getFieldProps('thresholdHours')}
      />
      <DialogActions confirmLabel="Save" onConfirm={form.submit} onCancel={onClose} />
    </Dialog>
  );
}
