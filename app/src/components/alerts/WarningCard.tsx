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
import { StyleSheet } from 'react-native';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import {
  AppText,
  Card,
  Column,
  IconCircle,
  Row,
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
      <Row align="flex-start">
        <IconCircle name={HAZARD_ICONS[warning.hazard]} tone={warning.level} />
        <Column gap="xs" isFlexible>
          <Row gap="xs" isWrapping style={styles.heading}>
            <AppText variant="cardTitle">
              {getHazardName(warning.hazard, language)}
            </AppText>
            <LevelBadge level={warning.level} />
          </Row>
          <AppText variant="secondary">{`${areaName} · ${period}`}</AppText>
          <SourceLine {...source} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
