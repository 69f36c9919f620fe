export * from './announcements';
export * from './compassFilter';
export * from './getAngleDifference';
export * from './guidance';
export * from './localField';
export * from './sensorReading';
