export * from './clusterHotspots';
export * from './fireRisk';
export * from './hotspot';
export * from './incident';
export * from './nearbyFires';
export * from './wildfireLabels';
