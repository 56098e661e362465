export * from './changes';
export * from './copy-volumes';
export * from './delete-volumes';
export * from './move-volumes';
export * from './relations';
export * from './reshape-volume';
