export { changeBetween, computeChange, type OptionChange } from './change-between';
export * from './change-regions';
export * from './massing';
export type { ChangeAspect, VolumeChange } from './volume-changes';
