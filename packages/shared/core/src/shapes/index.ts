export * from './deformation';
export * from './faces';
export * from './placement';
export * from './segment';
export * from './work-plane';
