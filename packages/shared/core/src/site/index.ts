export * from './map-credit';
