import {
  capitalizeText,
  formatTime,
  formatWarningTitle,
  getHazardName,
  getLevelMeaning,
  getLevelTitle,
  getSource,
  getWarningAreaName,
  getWarningAreaTimeZone,
  getWarningStatus,
  type Alert,
} from '@farol/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HAZARD_ICONS } from '../../components/alerts/hazardIcons';
import { LEVEL_ICONS } from '../../components/alerts/LevelBadge';
import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  DetailRow,
  IconCircle,
  ListGroup,
  Row,
  SpeakButton,
  SpeechFailureNotice,
} from '../../components/common';
import { WhatToDoSection } from '../../components/guides/WhatToDoSection';
import { useSpeech } from '../../hooks/useSpeech';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { listDescriptions, WarningDescription } from './WarningDescription';
import { WarningSource } from './WarningSource';

export function WarningDetails({ warning }: { warning: Alert }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const speech = useSpeech();
  const timeFormatOptions = useTimeFormatOptions(
    getWarningAreaTimeZone(warning.areaCode),
  );
  const { language, now } = timeFormatOptions;
  const { level, hazard } = warning;
  const areaName = getWarningAreaName(warning.areaCode, language);
  const start = formatTime(warning.startTime, timeFormatOptions);
  const end = formatTime(warning.endTime, timeFormatOptions);
  const meaning = getLevelMeaning(level, language);
  const spokenSummary = t('alertDetail.spokenSummary', {
    title: formatWarningTitle(warning, language),
    areaName,
    meaning,
    start,
    end,
    sourceName: getSource(warning.sourceId).name,
  });

  return (
    <>
      <Card tone={level}>
        <Row>
          <IconCircle name={HAZARD_ICONS[hazard]} tone={level} size={56} />
          <Column isFlexible>
            <AppText role="heading" variant="title">
              {getHazardName(hazard, language)}
            </AppText>
            <AppText>{meaning}</AppText>
          </Column>
        </Row>
        <Row gap="sm" isWrapping>
          <Badge
            tone={level}
            icon={LEVEL_ICONS[level]}
            label={getLevelTitle(level, language)}
          />
          <Badge
            icon="schedule"
            label={t(
              getWarningStatus(warning, now) === 'active'
                ? 'alertDetail.active'
                : 'alertDetail.upcoming',
            )}
          />
        </Row>
      </Card>
      <Row isWrapping>
        <Button
          icon="forum"
          label={t('assistant.explain')}
          onPress={() =>
            navigation.navigate('Assistant', { itemId: warning.id })
          }
          style={styles.action}
        />
        <SpeakButton
          speech={speech}
          utterances={[
            { text: spokenSummary },
            ...listDescriptions(warning, language),
          ]}
          style={styles.action}
        />
      </Row>
      <SpeechFailureNotice speech={speech} />
      <ListGroup>
        <DetailRow
          icon="place"
          label={t('alertDetail.area')}
          value={areaName}
        />
        <DetailRow
          icon="play-circle-outline"
          label={t('alertDetail.start')}
          value={capitalizeText(start)}
        />
        <DetailRow
          icon="outlined-flag"
          label={t('alertDetail.end')}
          value={capitalizeText(end)}
        />
      </ListGroup>
      <WarningDescription warning={warning} />
      <WhatToDoSection guideId={hazard} />
      <WarningSource warning={warning} />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
