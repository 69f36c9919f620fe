export * from './boundaryCollection';
export * from './BoundaryIndex';
