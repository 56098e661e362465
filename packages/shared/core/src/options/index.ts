export * from './comparison-pair';
export * from './option-edits';
export * from './option-names';
