import { HOUR_MS } from '@farol/core';
import { replaceValidItems, type SavedItem } from './itemQueries';
import { enqueueFanOut, type EnqueueContext } from './notificationQueue';
import { renderWildfireTexts, type ActiveWildfire } from './renderTexts';

/** Each read of the feed renews this, so it ends a notification only while the feed is failing. */
const VALIDITY_MS = 6 * HOUR_MS;

/** A fire that is new, active again or relocated can match devices that it did not match before. */
function needsFanOut(
  { previous, lat, lon, municipalityCode }: SavedItem,
  now: Date,
): boolean {
  return (
    !previous ||
    previous.expiresAt <= now ||
    previous.lat !== lat ||
    previous.lon !== lon ||
    previous.municipalityCode !== municipalityCode
  );
}

/** `wildfires` is every active wildfire. The notifications of any other one stop being valid. */
export async function publishWildfires(
  context: EnqueueContext,
  wildfires: ActiveWildfire[],
): Promise<void> {
  const { transaction, now } = context;
  const savedItems = await replaceValidItems(
    transaction,
    'wildfire',
    wildfires.map(wildfire => ({
      itemId: wildfire.id,
      level: 'red',
      municipalityCode: wildfire.municipalityCode,
      lat: wildfire.lat,
      lon: wildfire.lon,
      expiresAt: new Date(now.getTime() + VALIDITY_MS),
      texts: renderWildfireTexts(wildfire),
    })),
    now,
  );
  await enqueueFanOut(
    context,
    'red',
    savedItems.filter(item => needsFanOut(item, now)),
  );
}
