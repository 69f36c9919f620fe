export * from './getEmergencyKit';
export * from './getSafetyGuide';
export * from './kitItem';
export * from './safetyGuide';
