import { getCardinalPoint } from '../geo/cardinalPoints';
import { SECOND_MS } from '../time/durations';
import { getAngleDifference } from './getAngleDifference';

export const ANNOUNCEMENT_SAMPLE_INTERVAL_MS = 500;

const REPEAT_INTERVAL_MS = 10 * SECOND_MS;
const MIN_TURN_DEGREES = 45;

/** A turn has ended when two successive samples differ by no more than this. */
const MAX_STEADY_DEGREES = 2;

/**
 * Returns a stateful function that takes one heading every `ANNOUNCEMENT_SAMPLE_INTERVAL_MS` and
 * says whether to speak it: at once, then every 10 s and after a change of 45° or more.
 */
export function createAnnouncementSchedule(): (heading: number) => boolean {
  let announcedHeading: number | null = null;
  let announcementAgeMs = 0;
  let previousHeading = 0;
  let isTurning = false;

  function isTurnAnnouncementDue(
    heading: number,
    referenceHeading: number,
  ): boolean {
    // Waiting for a second sample lets a quick turn end, so that its midpoint is not announced.
    const hasTurned = [previousHeading, heading].every(
      sample =>
        Math.abs(getAngleDifference(referenceHeading, sample)) >=
        MIN_TURN_DEGREES,
    );
    const isSteady =
      Math.abs(getAngleDifference(previousHeading, heading)) <=
      MAX_STEADY_DEGREES;
    // A slow turn is announced before it ends, and can stop at the next cardinal point.
    const hasEndedAtAnotherPoint =
      isTurning &&
      isSteady &&
      getCardinalPoint(heading) !== getCardinalPoint(referenceHeading);
    isTurning = (isTurning || hasTurned) && !isSteady;
    return hasTurned || hasEndedAtAnotherPoint;
  }

  return function isAnnouncementDue(heading) {
    announcementAgeMs += ANNOUNCEMENT_SAMPLE_INTERVAL_MS;
    const isDue =
      announcedHeading === null ||
      isTurnAnnouncementDue(heading, announcedHeading) ||
      announcementAgeMs >= REPEAT_INTERVAL_MS;
    previousHeading = heading;
    if (isDue) {
      announcedHeading = heading;
      announcementAgeMs = 0;
    }
    return isDue;
  };
}
