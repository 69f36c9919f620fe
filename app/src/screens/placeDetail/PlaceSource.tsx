import { formatTime, getSource, type SourceId } from '@farol/core';
import type { Place } from '@farol/core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/common';
import { useLinking } from '../../hooks/useLinking';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';

export function PlaceSource({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const linking = useLinking();
  const timeFormatOptions = useTimeFormatOptions();
  const isListedBySns =
    place.emergencyService === 'hospital' || place.emergencyService === 'basic';

  function renderSource(sourceId: SourceId, subtitle: string): ReactElement {
    const { name, type, url } = getSource(sourceId);
    return (
      <ListRow
        icon={type === 'official' ? 'verified' : 'public'}
        title={`${name} · ${t(`common.sourceType.${type}`)}`}
        subtitle={subtitle}
        trailingIcon="open-in-new"
        onPress={() => linking.openUrl(url)}
      />
    );
  }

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
      {renderSource(
        place.sourceId,
        t('alertDetail.fetchedAt', {
          time: formatTime(place.fetchedAt, timeFormatOptions),
        }),
      )}
      {isListedBySns &&
        place.sourceId !== 'sns' &&
        renderSource('sns', t('places.detail.emergencyListing'))}
    </ListGroup>
  );
}
