export { contextVolumes } from './map';
export { readModel } from './model';
