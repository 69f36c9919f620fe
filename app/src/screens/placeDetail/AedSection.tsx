import type { AedDetails } from '@farol/core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, ListGroup } from '../../components/common';

export function AedSection({
  access,
  isIndoor,
  level,
  location,
}: AedDetails): ReactElement {
  const { t } = useTranslation();
  const position = [
    isIndoor !== undefined &&
      t(isIndoor ? 'places.aed.indoor' : 'places.aed.outdoor'),
    level !== undefined && t('places.aed.level', { level }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListGroup>
      <DetailRow
        icon="meeting-room"
        label={t('places.aed.position')}
        value={position || t('places.detail.notListed')}
      />
      {location !== undefined && (
        <DetailRow
          icon="signpost"
          label={`${t('places.aed.location')} · ${t(
            'common.originalLanguage',
          )}`}
          value={location}
        />
      )}
      <DetailRow
        icon="lock-open"
        label={t('places.aed.access')}
        value={
          access ? t(`places.aed.${access}`) : t('places.detail.notListed')
        }
      />
    </ListGroup>
  );
}
