export * from './constants';
export { unpackGltf } from './container';
export * from './types';
export { writeGlb } from './write-glb';
