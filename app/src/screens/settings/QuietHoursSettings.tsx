import type { QuietHours } from '@farol/core/device';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListGroup, ListRow, SwitchRow } from '../../components/common';
import { useStores } from '../../runtime/RuntimeContext';
import { QuietTimeSheet } from './QuietTimeSheet';

const DEFAULT_QUIET_HOURS: QuietHours = {
  startTime: '22:00',
  endTime: '07:00',
};

export function QuietHoursSettings(): ReactElement {
  const { t } = useTranslation();
  const { quietHours, updateAlertSettings } = useStore(
    useStores().alertSettings,
  );
  const [editedField, setEditedField] = useState<keyof QuietHours | null>(null);

  function saveQuietHours(value: QuietHours | null): void {
    updateAlertSettings({ quietHours: value });
    setEditedField(null);
  }

  return (
    <>
      <ListGroup
        footnote={
          quietHours ? t('notifications.quietHours.footnote') : undefined
        }
      >
        <SwitchRow
          icon="bedtime"
          title={t('notifications.quietHours.title')}
          subtitle={t('notifications.quietHours.hint')}
          isOn={quietHours !== null}
          onChange={isOn => saveQuietHours(isOn ? DEFAULT_QUIET_HOURS : null)}
        />
        {quietHours && (
          <ListRow
            icon="schedule"
            title={t('notifications.quietHours.startTime')}
            subtitle={quietHours.startTime}
            onPress={() => setEditedField('startTime')}
          />
        )}
        {quietHours && (
          <ListRow
            icon="alarm"
            title={t('notifications.quietHours.endTime')}
            subtitle={
              quietHours.endTime < quietHours.startTime
                ? t('notifications.quietHours.nextDay', {
                    time: quietHours.endTime,
                  })
                : quietHours.endTime
            }
            onPress={() => setEditedField('endTime')}
          />
        )}
      </ListGroup>
      {quietHours && editedField && (
        <QuietTimeSheet
          quietHours={quietHours}
          field={editedField}
          onSave={saveQuietHours}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
