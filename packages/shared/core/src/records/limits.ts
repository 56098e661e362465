/** Shared by device and server. Lengths are in metres. */
export const LIMITS = {
  minDimension: 0.05,
  maxDimension: 2000,
  maxDistanceFromOrigin: 10_000,
  maxParticipants: 24,
  maxImportBytes: 50 * 1024 * 1024,
  maxImportTriangles: 500_000,
  maxImagePixels: 100_000_000,
  maxVolumesPerOption: 20_000,
  maxVolumesPerScene: 50_000,
  maxContextVolumes: 10_000,
  maxOptions: 50,
  maxProfilePoints: 1000,
  maxStrokePoints: 10_000,
  maxNameLength: 80,
  maxProgramTypes: 50,
  maxSunAreas: 50,
  maxRoomNames: 5000,
} as const;

/** Absorbs the rounding of a computed length, such as `0.15 - 0.1`, when it is compared with a limit. */
export const LIMIT_TOLERANCE = 1e-6;

export interface Range {
  min: number;
  max: number;
}
