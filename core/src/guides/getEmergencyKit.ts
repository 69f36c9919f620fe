import type { Language } from '../languages';
import type { Attribution } from '../references';
import { createFullAttribution } from './attribution';
import { getGuideTexts } from './getGuideTexts';
import { KIT_ITEM_IDS, type KitItem } from './kitItem';

export interface EmergencyKit extends Attribution {
  items: KitItem[];
}

export function getEmergencyKit(language: Language): EmergencyKit {
  const { kitItems } = getGuideTexts(language);
  return {
    items: KIT_ITEM_IDS.map(id => ({ id, ...kitItems[id] })),
    ...createFullAttribution(['anepcKit', 'kitQuantities']),
  };
}
