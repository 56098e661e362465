export * from './account-storage';
export * from './process-locks';
export * from './scene-storage';
export * from './types';
