export * from './advisory-lock';
export * from './client';
export * from './schema';
