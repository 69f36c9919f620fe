import { formatCalendarDate, getLocalDateTime } from '@farol/core';
import { formatMapUrl } from '@farol/core/emergency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ButtonGrid, Column } from '../../components/common';
import { useLanguage } from '../../hooks/useLanguage';
import { useLinking } from '../../hooks/useLinking';
import { useServices } from '../../runtime/RuntimeContext';
import type { PositionReport } from './usePositionReport';

export function ShareActions({
  report,
}: {
  report: PositionReport | null;
}): ReactElement {
  const { t } = useTranslation();
  const { clock, device } = useServices();
  const language = useLanguage();
  const linking = useLinking();

  // On a congested network a message can arrive hours late, so it states its own date and time.
  function formatDateTime(instant: Date | string): string {
    const { date, time } = getLocalDateTime(instant, device.getTimeZone());
    return `${formatCalendarDate(date, language)}, ${time}`;
  }

  function formatPositionMessage({
    position,
    latitude,
    longitude,
    municipality,
    accuracy,
  }: PositionReport): string {
    return [
      t('emergency.share.positionHeading', {
        time: formatDateTime(position.measuredAt),
      }),
      `${latitude}, ${longitude}`,
      municipality,
      accuracy,
      formatMapUrl(position),
    ]
      .filter(Boolean)
      .join('\n');
  }

  function shareSafeMessage(): void {
    const message = t('emergency.share.safeMessage', {
      time: formatDateTime(clock.now()),
    });
    linking.shareText(
      report ? `${message}\n\n${formatPositionMessage(report)}` : message,
    );
  }

  return (
    <Column gap="sm">
      <ButtonGrid>
        {report && (
          <Button
            variant="secondary"
            icon="share"
            label={t('emergency.share.position')}
            onPress={() => linking.shareText(formatPositionMessage(report))}
          />
        )}
        <Button
          variant="secondary"
          icon="verified-user"
          label={t('emergency.share.safe')}
          onPress={shareSafeMessage}
        />
      </ButtonGrid>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('emergency.share.hint')}
      </AppText>
    </Column>
  );
}
