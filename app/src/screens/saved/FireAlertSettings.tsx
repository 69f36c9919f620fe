import { formatDistance, getArea, getDistanceKm } from '@farol/core';
import type { FireRadiusKm, WatchedArea } from '@farol/core/device';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Notice, RadioRow } from '../../components/common';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../runtime/RuntimeContext';
import { FirePointSheet } from './FirePointSheet';
import { formatFireRange } from './formatPreferences';

const RADIUS_OPTIONS: WatchedArea['fireRadiusKm'][] = [5, 10, 25, null, 0];

/** Null (the whole area) and 0 (off) need no point. */
function isRadiusAroundPoint(
  fireRadiusKm: WatchedArea['fireRadiusKm'],
): fireRadiusKm is Exclude<FireRadiusKm, 0> {
  return fireRadiusKm !== null && fireRadiusKm > 0;
}

export function FireAlertSettings({
  watchedArea,
}: {
  watchedArea: WatchedArea;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { setFireRange } = useStores().watchedAreas.getState();
  // The radius for which the user is choosing a point.
  const [pendingRadiusKm, setPendingRadiusKm] = useState<FireRadiusKm | null>(
    null,
  );
  const area = getArea(watchedArea);
  const hasPoint = isRadiusAroundPoint(watchedArea.fireRadiusKm);
  if (area.region !== 'mainland') {
    return <Notice message={t('saved.fire.notPublished')} />;
  }

  function selectRadius(fireRadiusKm: WatchedArea['fireRadiusKm']): void {
    if (!isRadiusAroundPoint(fireRadiusKm)) {
      // The seat replaces the user's point, which the server no longer needs.
      setFireRange(watchedArea.id, fireRadiusKm, area.seat);
    } else if (hasPoint) {
      setFireRange(watchedArea.id, fireRadiusKm, watchedArea);
    } else {
      setPendingRadiusKm(fireRadiusKm);
    }
  }

  return (
    <>
      <ListGroup
        title={t('saved.fire.title')}
        footnote={t('saved.fire.footnote')}
      >
        {hasPoint && (
          <ListRow
            title={t('saved.fire.point')}
            subtitle={t('saved.fire.pointDescription', {
              name: area.name,
              distance: formatDistance(
                getDistanceKm(area.seat, watchedArea),
                language,
              ),
            })}
            onPress={() => setPendingRadiusKm(watchedArea.fireRadiusKm)}
          />
        )}
        {RADIUS_OPTIONS.map(fireRadiusKm => (
          <RadioRow
            key={String(fireRadiusKm)}
            title={formatFireRange({ ...watchedArea, fireRadiusKm }, t)}
            isSelected={fireRadiusKm === watchedArea.fireRadiusKm}
            onPress={() => selectRadius(fireRadiusKm)}
          />
        ))}
      </ListGroup>
      {pendingRadiusKm !== null && (
        <FirePointSheet
          watchedArea={watchedArea}
          fireRadiusKm={pendingRadiusKm}
          onClose={() => setPendingRadiusKm(null)}
        />
      )}
    </>
  );
}
