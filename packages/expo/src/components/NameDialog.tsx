import { nameSchema, type Result } from '@basswood/core/records';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { UserFacingError } from '~/lib/errors';
import { useForm } from '~/lib/use-form';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';
import { TextField } from './TextField';

const nameFormSchema = z.object({ name: nameSchema });

interface NameDialogProps {
  title: string;
  label?: string;
  initialName?: string;
  placeholder?: string;
  confirmLabel?: string;
  /** Receives the trimmed name. A failed Result or a rejection is shown; otherwise `onClose` follows. */
  onSubmit: (name: string) => Result<unknown> | void | Promise<void>;
  onClose: () => void;
  /** Further controls, shown under the name. */
  children?: ReactNode;
}

export function NameDialog({
  title,
  label = 'Name',
  initialName = '',
  placeholder,
  confirmLabel = 'Save',
  onSubmit,
  onClose,
  children,
}: NameDialogProps): ReactElement {
  const form = useForm({
    schema: nameFormSchema,
    initialValues: { name: initialName },
    async onSubmit({ name }) {
      const result = await onSubmit(name);
      if (result?.ok === false) throw new UserFacingError(result.reason);
      onClose();
    },
  });

  return (
    <Dialog title={title} onClose={onClose} hasUnsavedInput={form.isDirty}>
      <TextField
        label={label}
        placeholder={placeholder}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        enterKeyHint="done"
        {...form.getFieldProps('name')}
      />
      {children}
      <DialogActions
        confirmLabel={confirmLabel}
        isLoading={form.isSubmitting}
        onConfirm={form.submit}
        onCancel={onClose}
      />
    </Dialog>
  );
}
