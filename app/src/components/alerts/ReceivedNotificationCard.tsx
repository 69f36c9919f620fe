import { formatTime } from '@farol/core';
import type { Notification } from '@farol/core/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { useReceivedNotification } from '../../notifications/useReceivedNotification';
import type { Tone } from '../../theme';
import { AppText, Card, CardHeading, type IconName } from '../common';
import { HAZARD_ICONS } from './hazardIcons';
import { LEVEL_ICONS } from './LevelBadge';

/** Only a warning has an official colour. */
function getAppearance({ type, level }: Notification): {
  icon: IconName;
  tone: Tone;
} {
  switch (type) {
    case 'warning':
      return { icon: LEVEL_ICONS[level], tone: level };
    case 'wildfire':
      return { icon: HAZARD_ICONS.fire, tone: 'neutral' };
    default:
      return { icon: 'notifications', tone: 'neutral' };
  }
}

/** The text of the item's latest notification, for when the cache lacks the item. Renders nothing if there was none. */
export function ReceivedNotificationCard({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions();
  const notification = useReceivedNotification(itemId);
  if (!notification) {
    return null;
  }

  const { title, body, receivedAt } = notification;
  const { icon, tone } = getAppearance(notification);
  const timeText = t('notifications.receivedAt', {
    time: formatTime(receivedAt, timeFormatOptions),
  });
  return (
    <Card tone={tone} accessibilityLabel={`${title}. ${body} ${timeText}`}>
      <CardHeading icon={icon} tone={tone} title={title} />
      <AppText>{body}</AppText>
      <AppText variant="caption" color="textSecondary">
        {timeText}
      </AppText>
    </Card>
  );
}
