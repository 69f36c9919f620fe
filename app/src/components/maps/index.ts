export * from './MapPanel';
export * from './MarkerSymbol';
export * from './PointPicker';
export * from './toPositionMarker';
export * from './viewports';
