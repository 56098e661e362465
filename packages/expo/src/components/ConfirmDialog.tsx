import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '~/lib/errors';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';
import { ErrorText } from './ErrorText';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDanger?: boolean;
  /** May be async. The dialog calls `onClose` when it succeeds, and shows the error when it throws. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDanger,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const confirmation = useMutation({ mutationFn: async () => onConfirm(), onSuccess: () => onClose() });
  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <ErrorText message={confirmation.error && getErrorMessage(confirmation.error)} />
      <DialogActions
        confirmLabel={confirmLabel}
        isDanger={isDanger}
        isLoading={confirmation.isPending}
        onConfirm={confirmation.mutate}
        onCancel={onClose}
      />
    </Dialog>
  );
}
