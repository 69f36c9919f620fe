import {
  compareBySeverity,
  formatTime,
  formatWarningTitle,
  getAreaWarnings,
  getWarningStatus,
  type Area,
} from '@farol/core';
import { useTranslation } from 'react-i18next';
import { useWarnings } from '../../api/useWarnings';
import { HAZARD_ICONS } from '../../components/alerts/hazardIcons';
import { useSourceText, type IconName } from '../../components/common';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import type { Tone } from '../../theme';

interface WarningSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Whether the warning is active, and the count of further ones. */
  details?: string;
  /** Absent without data. */
  sourceText?: string;
}

/** Returns the area's worst active or upcoming warning, or the reason why there is none. */
export function useWarningSummary(area: Area): WarningSummary {
  const { t } = useTranslation();
  const { data, isLoading } = useWarnings();
  const timeFormatOptions = useTimeFormatOptions(area.timeZone);
  const { language, now } = timeFormatOptions;
  const { active, upcoming, coverage } = getAreaWarnings(
    data,
    area.warningAreaCodes,
    now,
  );
  const [worstWarning, ...otherWarnings] = [...active, ...upcoming].sort(
    compareBySeverity,
  );
  const sourceText = useSourceText({
    sourceId: 'ipma',
    fetchedAt: data?.fetchedAt,
    timeZone: area.timeZone,
  });

  if (worstWarning) {
    const details = [
      getWarningStatus(worstWarning, now) === 'active'
        ? t('alertDetail.active')
        : t('alertDetail.upcoming'),
      otherWarnings.length > 0 &&
        t('saved.moreWarnings', { warningCount: otherWarnings.length }),
    ];
    return {
      icon: HAZARD_ICONS[worstWarning.hazard],
      tone: worstWarning.level,
      title: formatWarningTitle(worstWarning, language),
      details: details.filter(Boolean).join(' · '),
      sourceText,
    };
  }
  if (coverage === 'unavailable' || !data?.fetchedAt) {
    const title = t(isLoading ? 'warnings.loading' : 'warnings.unavailable');
    return { icon: 'cloud-off', tone: 'neutral', title };
  }
  switch (coverage) {
    case 'current':
      return {
        icon: 'check',
        tone: 'green',
        title: t('warnings.none'),
        sourceText,
      };
    case 'incomplete':
      return {
        icon: 'help-outline',
        tone: 'neutral',
        title: t('warnings.incomplete'),
        sourceText,
      };
    case 'stale':
      return {
        icon: 'history',
        tone: 'neutral',
        title: t('warnings.noneKnownAt', {
          time: formatTime(data.fetchedAt, timeFormatOptions),
        }),
        sourceText,
      };
  }
}
