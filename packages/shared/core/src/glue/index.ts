export * from './contact';
export * from './follow-host';
export * from './hierarchy';
export * from './neighbors';
export * from './nesting';
export * from './openings';
export * from './solid-depth';
