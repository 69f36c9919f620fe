import type { KitItem, KitItemId } from '../kitItem';
import type { GuideId, SectionId } from '../safetyGuide';

interface GuideText {
  title: string;
  summary: string;
  topActions: string[];
  /** Has the sections that `GUIDE_DEFINITIONS` lists for the guide. */
  sections: Partial<Record<SectionId, string[]>>;
}

/** The content of one language. It is model-written, and English is the original. */
export interface GuideTexts {
  sectionTitles: Record<SectionId, string>;
  guides: Record<GuideId, GuideText>;
  kitItems: Record<KitItemId, Omit<KitItem, 'id'>>;
}
