import { formatCoordinates } from '@farol/core/emergency';
import type { Place } from '@farol/core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, ListGroup } from '../../components/common';

export function ContactSection({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { address, phone, operator } = place;
  const { latitude, longitude } = formatCoordinates(place);
  return (
    <ListGroup>
      <DetailRow
        icon="place"
        label={t('places.detail.address')}
        value={address ?? t('places.detail.notListed')}
      />
      <DetailRow
        icon="call"
        label={t('places.detail.phone')}
        value={phone ?? t('places.detail.notListed')}
      />
      {operator !== undefined && (
        <DetailRow
          icon="business"
          label={t('places.detail.operator')}
          value={operator}
        />
      )}
      <DetailRow
        icon="my-location"
        label={t('places.detail.coordinates')}
        value={`${latitude}, ${longitude}`}
      />
    </ListGroup>
  );
}
