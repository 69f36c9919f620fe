export const fireRules = {};
