import type { ReactElement } from 'react';
import { usePhoneServices } from './usePhoneServices';

/** The simulated phone's notifications, newest first. A click presses one. */
export function NotificationList(): ReactElement {
  const service = usePhoneServices()?.notifications;
  const notifications = [...(service?.visibleNotifications ?? [])].reverse();
  return (
    <fieldset>
      <legend>Received notifications</legend>
      {notifications.length === 0 && (
        <p>None. Watch Coimbra in the app, then publish a warning below.</p>
      )}
      {notifications.map(notification => (
        <button
          key={notification.id}
          className="notification"
          onClick={() => service?.pressNotification(notification)}
        >
          <strong>{notification.title}</strong>
          <span>{notification.body}</span>
          <small>{notification.isSilent ? 'Silent' : 'With sound'}</small>
        </button>
      ))}
    </fieldset>
  );
}
