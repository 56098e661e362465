import { LIMITS } from '@basswood/core/records';
import { formatNumber } from '@basswood/core/units';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A refused import. Its `message` is written for the user. */
export class ImportError extends Error {}

export function createUnreadableError(explanation: string, cause?: unknown): ImportError {
  return new ImportError(`Could not read file. ${explanation}`, { cause });
}

export function createNoSurfacesError(): ImportError {
  return new ImportError(
    'This file has no surfaces. Export it again as a polygon mesh, not as curves or NURBS.',
  );
}

/** `subject` starts the message, as in "This file is". */
export function assertImportSize(sizeBytes: number, subject: string): void {
  if (sizeBytes <= LIMITS.maxImportBytes) return;
  const megabytes = formatNumber(Math.ceil(sizeBytes / BYTES_PER_MEGABYTE));
  throw new ImportError(
    `${subject} ${megabytes} MB. The limit is ${LIMITS.maxImportBytes / BYTES_PER_MEGABYTE} MB.`,
  );
}

export function assertTriangleCount(triangleCount: number): void {
  if (triangleCount <= LIMITS.maxImportTriangles) return;
  const limit = formatNumber(LIMITS.maxImportTriangles);
  throw new ImportError(
    `This model has more than the limit of ${limit} triangles. Export a coarser mesh, or a part of it.`,
  );
}
