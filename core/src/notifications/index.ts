export * from './notification';
export * from './streamProtocol';
