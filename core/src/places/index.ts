export * from './openingCalendar';
export * from './OpeningHoursIndex';
export * from './place';
export * from './placeCollection';
export * from './placeFilters';
export * from './placeRegion';
export * from './searchPlaces';
