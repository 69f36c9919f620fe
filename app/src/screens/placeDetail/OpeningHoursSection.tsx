import { capitalizeText, formatDay } from '@farol/core';
import {
  getPlaceTimeZone,
  type DayHours,
  type OpeningHoursIndex,
  type Place,
} from '@farol/core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Column,
  DetailRow,
  ListGroup,
  ListRow,
  Row,
} from '../../components/common';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { spacing } from '../../theme';

interface OpeningHoursSectionProps {
  place: Place;
  openingHours: OpeningHoursIndex;
}

export function OpeningHoursSection({
  place,
  openingHours,
}: OpeningHoursSectionProps): ReactElement {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions(getPlaceTimeZone(place));

  function renderDay(
    { date, isHoliday, timeRanges }: DayHours,
    dayOffset: number,
  ): ReactElement {
    const variant = dayOffset === 0 ? 'label' : 'secondary';
    return (
      <Column key={date} accessible style={styles.day}>
        <Row align="flex-start" style={styles.dayColumns}>
          <AppText variant={variant}>
            {capitalizeText(formatDay(date, timeFormatOptions))}
          </AppText>
          <AppText variant={variant} style={styles.timeRanges}>
            {timeRanges === null
              ? t('places.status.unknown')
              : timeRanges.join('\n') || t('places.status.closed')}
          </AppText>
        </Row>
        {isHoliday && (
          <AppText variant="caption" tone="orange">
            {t('places.detail.holiday')}
          </AppText>
        )}
      </Column>
    );
  }

  function renderHours(): ReactElement | ReactElement[] {
    if (place.openNow) {
      return <ListRow icon="schedule" title={t('places.status.alwaysOpen')} />;
    }
    if (place.openingHours === null) {
      return <ListRow icon="schedule" title={t('places.detail.notListed')} />;
    }
    return (
      openingHours.listWeekHours(place)?.map(renderDay) ?? (
        <DetailRow
          icon="schedule"
          label={t('common.originalLanguage')}
          value={place.openingHours}
        />
      )
    );
  }

  const hint = t(
    place.emergencyService
      ? 'places.detail.emergencyHoursHint'
      : 'places.detail.hoursHint',
  );
  return (
    <ListGroup
      title={t('places.detail.hours')}
      footnote={place.openingHours ? hint : undefined}
    >
      {renderHours()}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.base, paddingVertical: spacing.md },
  dayColumns: { justifyContent: 'space-between' },
  timeRanges: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
