import type { FirstAidTopicId } from '@farol/core/firstAid';
import type { IconName } from '../common';

export const TOPIC_ICONS: Record<FirstAidTopicId, IconName> = {
  cpr: 'monitor-heart',
  choking: 'air',
  bleeding: 'bloodtype',
  unconscious: 'airline-seat-flat',
  chestPain: 'heart-broken',
  stroke: 'psychology',
  allergicReaction: 'vaccines',
  drowning: 'pool',
  heatIllness: 'wb-sunny',
  hypothermia: 'ac-unit',
  seizure: 'bolt',
  burns: 'local-fire-department',
  poisoning: 'science',
  smokeInhalation: 'masks',
  fractures: 'personal-injury',
  bitesAndStings: 'pest-control',
};
