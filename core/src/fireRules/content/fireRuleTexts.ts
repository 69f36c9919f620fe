import type { FireActivityId, FireRuleId } from '../fireRule';

/** The content of one language. It is model-written, and English is the original. */
export interface FireRuleTexts {
  caveat: string;
  activities: Record<FireActivityId, string>;
  rules: Record<FireRuleId, string>;
}
