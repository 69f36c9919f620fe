import {
  compareBySeverity,
  formatWarningTitle,
  getAreaWarnings,
  getWarningStatus,
  type Area,
} from '@farol/core';
import { useTranslation } from 'react-i18next';
import { useWarnings } from '../../api/useWarnings';
import { describeNoWarnings } from '../../components/alerts/describeNoWarnings';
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
  const fetchedAt = data?.fetchedAt ?? null;
  const sourceText = useSourceText({
    sourceId: 'ipma',
    fetchedAt,
    timeZone: area.timeZone,
  });

  if (isLoading) {
    return {
      icon: 'hourglass-empty',
      tone: 'neutral',
      title: t('warnings.loading'),
    };
  }
  if (!worstWarning) {
    const { icon, tone, title } = describeNoWarnings(
      coverage,
      fetchedAt,
      timeFormatOptions,
      t,
    );
    return {
      icon,
      tone,
      title,
      sourceText: fetchedAt ? sourceText : undefined,
    };
  }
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
