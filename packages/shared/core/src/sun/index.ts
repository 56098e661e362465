export * from './site-clock';
export * from './solar-position';
export * from './sun-day';
