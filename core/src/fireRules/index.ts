export * from './fireRule';
export * from './getFireRules';
