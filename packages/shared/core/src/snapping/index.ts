export * from './alignment';
export * from './pick';
export * from './snap-distance';
export * from './snap-offset';
export * from './snap-point';
export * from './types';
