export * from './context';
export * from './coordinates';
export * from './local-projection';
export * from './map-credit';
