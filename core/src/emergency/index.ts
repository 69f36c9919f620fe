export * from './assessFix';
export * from './callAdvice';
export * from './emergencyPhrases';
export * from './formatCoordinates';
