export const wildfire = {};
