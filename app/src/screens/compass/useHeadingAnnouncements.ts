import { formatDistance } from '@farol/core';
import {
  ANNOUNCEMENT_SAMPLE_INTERVAL_MS,
  createAnnouncementSchedule,
  getTurnDirection,
  type CompassHint,
  type Guidance,
} from '@farol/core/compass';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { useSpeech, type Speech } from '../../hooks/useSpeech';
import { formatSpokenDirection } from './formatDirection';
import type { CompassStore } from './useCompassStore';

/** Speaks the heading, and the way to the destination, while the component is mounted. */
export function useHeadingAnnouncements(
  store: CompassStore,
  guidance: Guidance | null,
): Speech {
  const { t } = useTranslation();
  const language = useLanguage();
  const speech = useSpeech();
  const { speakUtterances, stopSpeech } = speech;

  const announceHeading = useEffectEvent(
    (heading: number, hint: CompassHint | null) => {
      const sentences = [formatSpokenDirection(heading, language, t)];
      if (hint) {
        sentences.push(t(`compass.hint.${hint}.title`));
      }
      if (guidance?.status === 'enRoute') {
        sentences.push(
          t(
            `compass.instruction.${getTurnDirection(
              heading,
              guidance.bearing,
            )}`,
          ),
          t('compass.distance', {
            distance: formatDistance(guidance.distanceKm, language),
          }),
        );
      } else if (guidance) {
        sentences.push(t(`compass.instruction.${guidance.status}`));
      }
      speakUtterances([{ text: sentences.join('. ') }]);
    },
  );

  useEffect(() => {
    const isAnnouncementDue = createAnnouncementSchedule();
    function sampleHeading(): void {
      const { heading, hint } = store.getState();
      if (heading !== null && isAnnouncementDue(heading)) {
        announceHeading(heading, hint);
      }
    }

    sampleHeading();
    const timer = setInterval(sampleHeading, ANNOUNCEMENT_SAMPLE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      stopSpeech();
    };
  }, [store, stopSpeech]);

  return speech;
}
