import { formatTime, isOutdated } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionState } from '../../api/useCollection';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { Notice } from './Notice';

interface FreshnessBannerProps {
  collection: CollectionState;
  /** `checkedAt` is for places and boundaries, which the server itself reads only daily or monthly. */
  ageBasis?: 'fetchedAt' | 'checkedAt';
}

/** Shows "Offline – data from HH:MM" and the "may be outdated" flag. Renders nothing while the data is fresh. */
export function FreshnessBanner({
  collection: { data, checkedAt, failure },
  ageBasis = 'fetchedAt',
}: FreshnessBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions();
  const ageTimestamp = ageBasis === 'checkedAt' ? checkedAt : data?.fetchedAt;
  const isDataOutdated = Boolean(
    ageTimestamp && isOutdated(ageTimestamp, timeFormatOptions.now),
  );
  if (!failure && !isDataOutdated) {
    return null;
  }

  const time = data?.fetchedAt && formatTime(data.fetchedAt, timeFormatOptions);
  const title = time
    ? t(failure ? 'common.offlineDataFrom' : 'common.dataFrom', { time })
    : t('common.offlineNoData');
  const details = [
    failure === 'server' && t('common.serverNotResponding'),
    isDataOutdated && t('common.mayBeOutdated'),
  ].filter(Boolean);
  return (
    <Notice
      isAnnounced
      icon={failure ? 'cloud-off' : 'history'}
      tone={isDataOutdated ? 'yellow' : 'neutral'}
      title={title}
      message={details.join(' ') || undefined}
    />
  );
}
