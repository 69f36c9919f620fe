import { formatTime } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column } from '../../components/common';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';

export function HomeFooter({
  checkedAt,
}: {
  checkedAt: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions();
  return (
    <Column gap="xs">
      <AppText variant="captionStrong" color="textSecondary" isCentered>
        {checkedAt
          ? t('home.lastRefresh', {
              time: formatTime(checkedAt, timeFormatOptions),
            })
          : t('home.neverRefreshed')}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('common.checkReminder')}
      </AppText>
    </Column>
  );
}
