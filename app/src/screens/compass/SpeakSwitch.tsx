import type { Guidance } from '@farol/core/compass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  SpeechFailureNotice,
  SwitchRow,
} from '../../components/common';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { CompassStore } from './useCompassStore';
import { useHeadingAnnouncements } from './useHeadingAnnouncements';

interface AnnouncerProps {
  store: CompassStore;
  guidance: Guidance | null;
}

function HeadingAnnouncer({ store, guidance }: AnnouncerProps): ReactElement {
  const speech = useHeadingAnnouncements(store, guidance);
  // The screen lock would stop the sensors and the speech.
  useKeepAwake();
  return <SpeechFailureNotice speech={speech} />;
}

interface SpeakSwitchProps extends AnnouncerProps {
  isScreenActive: boolean;
}

export function SpeakSwitch({
  store,
  guidance,
  isScreenActive,
}: SpeakSwitchProps): ReactElement {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useState(false);

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="volume-up"
          title={t('compass.speak')}
          subtitle={t('compass.speakHint')}
          isOn={isOn}
          onChange={setIsOn}
        />
      </ListGroup>
      {isOn && isScreenActive && (
        <HeadingAnnouncer store={store} guidance={guidance} />
      )}
    </>
  );
}
