export const firstAid = {};
