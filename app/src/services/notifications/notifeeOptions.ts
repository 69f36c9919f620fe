import {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification as NotifeeNotification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { lightColors } from '../../theme/colors';
import type { ChannelId, LocalNotification } from './notificationService';

/** Android fixes a channel's importance and sound at its creation. */
export const CHANNELS: (Omit<AndroidChannel, 'name'> & { id: ChannelId })[] = [
  {
    id: 'red',
    importance: AndroidImportance.HIGH,
    sound: 'default',
    vibrationPattern: [100, 800, 200, 800, 200, 800],
  },
  { id: 'orange', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'yellow', importance: AndroidImportance.DEFAULT, sound: 'default' },
  { id: 'withdrawal', importance: AndroidImportance.LOW, vibration: false },
  {
    id: 'connection',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
];

export function buildAndroidOptions(channelId: ChannelId): NotificationAndroid {
  return {
    channelId,
    smallIcon: 'ic_notification',
    color: lightColors.brand,
    // Without a press action, a press does not open the app.
    pressAction: { id: 'default' },
    onlyAlertOnce: true,
  };
}

/** notifee renders Android's title and body as HTML, which would drop "<100 m" and line breaks. */
function convertToHtml(text: string): string {
  return escapeHtml(text).replace(/\n/g, '<br>');
}

function buildAndroidContent({
  type,
  level,
  title,
  body,
  isSilent,
}: LocalNotification): NotifeeNotification {
  const channelId = type === 'withdrawal' ? 'withdrawal' : level;
  return {
    title: convertToHtml(title),
    body: convertToHtml(body),
    android: {
      ...buildAndroidOptions(channelId),
      groupId: channelId,
      // The channel decides the sound. A group member that defers to the summary is the only silent exception.
      groupAlertBehavior: isSilent
        ? AndroidGroupAlertBehavior.SUMMARY
        : AndroidGroupAlertBehavior.ALL,
      style: { type: AndroidStyle.BIGTEXT, text: convertToHtml(body) },
      visibility: AndroidVisibility.PUBLIC,
      showTimestamp: true,
    },
  };
}

function buildIosOptions({
  type,
  level,
  isSilent,
}: LocalNotification): NotificationIOS {
  if (type === 'withdrawal') {
    return { threadId: type, interruptionLevel: 'passive' };
  }
  return {
    threadId: level,
    interruptionLevel: level === 'red' ? 'timeSensitive' : 'active',
    // notifee rejects `sound: undefined`.
    ...(!isSilent && { sound: 'default' }),
  };
}

export function buildNotifeeNotification(
  notification: LocalNotification,
): NotifeeNotification {
  const { id, type, itemId, title, body } = notification;
  const content =
    Platform.OS === 'android'
      ? buildAndroidContent(notification)
      : { title, body, ios: buildIosOptions(notification) };
  return { id, data: { id, type, itemId }, ...content };
}
