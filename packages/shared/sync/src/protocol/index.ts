export * from './connection';
export * from './gesture';
export * from './messages';
export * from './scheduler';
export * from './serialization';
