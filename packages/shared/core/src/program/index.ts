export * from './audit';
export * from './floors';
export * from './footprint';
export * from './program-of';
export * from './program-table';
export * from './program-types';
export { listSiteOutlines, measureSiteArea } from './site';
export * from './target-area';
export * from './types';
