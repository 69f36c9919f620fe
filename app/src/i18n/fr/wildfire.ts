import type { Translation } from '../translation';

export const wildfire: Translation['wildfire'] = {};
