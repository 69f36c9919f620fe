export * from './deviceState';
export * from './savedPlace';
export * from './watchedArea';
