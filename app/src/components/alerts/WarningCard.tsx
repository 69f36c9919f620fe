import {
  formatTime,
  formatTimeRange,
  formatWarningTitle,
  getHazardName,
  getWarningAreaName,
  getWarningAreaTimeZone,
  getWarningStatus,
  type Alert,
} from '@farol/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import {
  AppText,
  Card,
  Column,
  IconRow,
  SourceLine,
  useSourceText,
} from '../common';
import { HAZARD_ICONS } from './hazardIcons';
import { LevelBadge } from './LevelBadge';

/** Opens Alert Detail. */
export function WarningCard({ warning }: { warning: Alert }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeFormatOptions = useTimeFormatOptions(
    getWarningAreaTimeZone(warning.areaCode),
  );
  const { language, now, timeZone } = timeFormatOptions;
  const source = {
    sourceId: warning.sourceId,
    fetchedAt: warning.fetchedAt,
    timeZone,
  };
  const areaName = getWarningAreaName(warning.areaCode, language);
  const period =
    getWarningStatus(warning, now) === 'active'
      ? t('warnings.activeUntil', {
          time: formatTime(warning.endTime, timeFormatOptions),
        })
      : formatTimeRange(warning.startTime, warning.endTime, timeFormatOptions);

  return (
    <Card
      tone={warning.level}
      accessibilityLabel={`${formatWarningTitle(
        warning,
        language,
      )}, ${areaName}, ${period}. ${useSourceText(source)}`}
      onPress={() => navigation.navigate('AlertDetail', { itemId: warning.id })}
    >
      <IconRow
        icon={HAZARD_ICONS[warning.hazard]}
        tone={warning.level}
        align="flex-start"
      >
        <LevelBadge level={warning.level} />
        <Column>
          <AppText variant="cardTitle">
            {getHazardName(warning.hazard, language)}
          </AppText>
          <AppText variant="secondary">{`${areaName} · ${period}`}</AppText>
        </Column>
        <SourceLine {...source} />
      </IconRow>
    </Card>
  );
}
