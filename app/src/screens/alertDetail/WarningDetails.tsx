import {
  capitalizeText,
  formatTime,
  formatWarningTitle,
  getHazardName,
  getLevelMeaning,
  getSource,
  getWarningAreaName,
  getWarningAreaTimeZone,
  getWarningStatus,
  type Alert,
} from '@farol/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HAZARD_ICONS } from '../../components/alerts/hazardIcons';
import { LevelBadge } from '../../components/alerts/LevelBadge';
import {
  AppText,
  Badge,
  Button,
  ButtonGrid,
  Card,
  CardHeading,
  DetailRow,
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
        <CardHeading
          variant="title"
          icon={HAZARD_ICONS[hazard]}
          tone={level}
          title={getHazardName(hazard, language)}
        >
          <AppText>{meaning}</AppText>
        </CardHeading>
        <Row gap="sm" isWrapping>
          <LevelBadge level={level} />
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
      <ButtonGrid>
        <Button
          icon="forum"
          label={t('assistant.explain')}
          onPress={() =>
            navigation.navigate('Assistant', { itemId: warning.id })
          }
        />
        <SpeakButton
          speech={speech}
          utterances={[
            { text: spokenSummary },
            ...listDescriptions(warning, language),
          ]}
        />
      </ButtonGrid>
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
