export * from './analysis';
export * from './audioFile';
export * from './auth';
export * from './errors';
export * from './sync';
export * from './timeline';
export * from './title';
