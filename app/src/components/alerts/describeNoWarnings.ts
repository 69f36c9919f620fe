import {
  formatTime,
  type AreaWarnings,
  type TimeFormatOptions,
} from '@farol/core';
import type { TFunction } from 'i18next';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

interface NoWarningsDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
}

/** Says why a list of warnings is empty. Only current and complete data reads "No warnings". */
export function describeNoWarnings(
  coverage: AreaWarnings['coverage'],
  fetchedAt: string | null,
  timeFormatOptions: TimeFormatOptions,
  t: TFunction,
): NoWarningsDescription {
  if (coverage === 'unavailable' || fetchedAt === null) {
    return {
      icon: 'cloud-off',
      tone: 'neutral',
      title: t('warnings.unavailable'),
      message: t('warnings.unavailableHint'),
    };
  }
  switch (coverage) {
    case 'current':
      return { icon: 'check', tone: 'green', title: t('warnings.none') };
    case 'stale':
      return {
        icon: 'history',
        tone: 'neutral',
        title: t('warnings.noneKnownAt', {
          time: formatTime(fetchedAt, timeFormatOptions),
        }),
        message: t('warnings.staleHint'),
      };
    case 'incomplete':
      return {
        icon: 'help-outline',
        tone: 'neutral',
        title: t('warnings.incomplete'),
        message: t('warnings.incompleteHint'),
      };
  }
}
