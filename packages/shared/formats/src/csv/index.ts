export * from './program-csv';
