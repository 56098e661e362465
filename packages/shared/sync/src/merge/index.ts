export * from './changes';
export * from './fields';
export * from './merge-gesture';
export * from './notices';
export * from './scene-contents';
export * from './scene-state';
export * from './structure';
export * from './validation';
