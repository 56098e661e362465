export * from './program-csv';
export * from './write-csv';
