export * from './accounts';
export * from './contents';
export * from './files';
export * from './map';
export * from './revisions';
export * from './scenes';
