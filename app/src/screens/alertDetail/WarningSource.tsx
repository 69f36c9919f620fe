import {
  formatTime,
  getSource,
  getWarningAreaTimeZone,
  type WarningItem,
} from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/common';
import { SourceRow } from '../../components/references/SourceRow';
import { useLinking } from '../../hooks/useLinking';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';

/** MeteoAlarm's terms require the issuer, the issue time, a link and a notice of possible delays. */
export function WarningSource({
  warning,
}: {
  warning: WarningItem;
}): ReactElement {
  const { t } = useTranslation();
  const linking = useLinking();
  const timeFormatOptions = useTimeFormatOptions(
    getWarningAreaTimeZone(warning.areaCode),
  );
  const meteoAlarm = getSource('meteoalarm');
  return (
    <ListGroup
      title={t('common.source')}
      footnote={warning.issuedAt ? t('sources.meteoAlarmDelay') : undefined}
    >
      <SourceRow
        sourceId={warning.sourceId}
        subtitle={t('alertDetail.fetchedAt', {
          time: formatTime(warning.fetchedAt, timeFormatOptions),
        })}
      />
      {warning.issuedAt && (
        <ListRow
          icon="cell-tower"
          title={t('alertDetail.relayedBy', { name: meteoAlarm.name })}
          subtitle={t('alertDetail.issuedAt', {
            time: formatTime(warning.issuedAt, timeFormatOptions),
          })}
          trailingIcon="open-in-new"
          onPress={() => linking.openUrl(meteoAlarm.url)}
        />
      )}
    </ListGroup>
  );
}
