export * from './palette-layout';
export * from './room-placement';
