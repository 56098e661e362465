import { ImportError } from '@basswood/formats/model';
import { getErrorMessage } from '~/lib/errors';

export function getImportErrorMessage(error: unknown): string {
  return error instanceof ImportError ? error.message : getErrorMessage(error);
}
