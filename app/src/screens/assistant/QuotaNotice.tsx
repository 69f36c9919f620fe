import { formatTime, getAgeMs } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { useNow } from '../../hooks/useNow';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';

export function QuotaNotice({
  resetTime,
}: {
  resetTime: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const time = formatTime(resetTime, useTimeFormatOptions());
  const hasReset = getAgeMs(resetTime, useNow()) >= 0;
  return hasReset ? null : (
    <Notice
      icon="hourglass-empty"
      title={t('assistant.quotaTitle')}
      message={t('assistant.quotaMessage', { time })}
    />
  );
}
