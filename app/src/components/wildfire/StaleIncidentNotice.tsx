import { formatTime, getEmptyResultStatus } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { Notice } from '../common';

/** A fire changes within minutes, so its data is flagged long before the general "may be outdated" age. */
export function StaleIncidentNotice({
  fetchedAt,
}: {
  fetchedAt: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions();
  if (getEmptyResultStatus(fetchedAt, timeFormatOptions.now) === 'current') {
    return null;
  }
  return (
    <Notice
      icon="history"
      title={t('common.dataFrom', {
        time: formatTime(fetchedAt, timeFormatOptions),
      })}
      message={t('wildfire.fires.changedHint')}
    />
  );
}
