import { formatTime, getSource } from '@farol/core';
import type { Place } from '@farol/core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common';
import { SourceRow } from '../../components/references/SourceRow';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';

export function PlaceSource({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions();
  const isListedBySns =
    place.emergencyService === 'hospital' || place.emergencyService === 'basic';

  return (
    <ListGroup
      title={t('common.source')}
      // The positions of SNS services and the petrol-station mark also come from OpenStreetMap.
      footnote={
        place.sourceId !== 'mobie' || place.petrolStation
          ? getSource('osm').fullName
          : undefined
      }
    >
      <SourceRow
        sourceId={place.sourceId}
        subtitle={t('alertDetail.fetchedAt', {
          time: formatTime(place.fetchedAt, timeFormatOptions),
        })}
      />
      {isListedBySns && place.sourceId !== 'sns' && (
        <SourceRow
          sourceId="sns"
          subtitle={t('places.detail.emergencyListing')}
        />
      )}
    </ListGroup>
  );
}
