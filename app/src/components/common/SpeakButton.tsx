import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Speech, Utterance } from '../../hooks/useSpeech';
import { Button } from './Button';
import { Notice } from './Notice';

interface SpeakButtonProps {
  speech: Speech;
  utterances: Utterance[];
}

export function SpeakButton({
  speech,
  utterances,
}: SpeakButtonProps): ReactElement {
  const { t } = useTranslation();
  return speech.isSpeaking ? (
    <Button
      variant="secondary"
      icon="stop"
      label={t('common.stop')}
      onPress={speech.stopSpeech}
    />
  ) : (
    <Button
      variant="secondary"
      icon="volume-up"
      label={t('common.speak')}
      onPress={() => speech.speakUtterances(utterances)}
    />
  );
}

export function SpeechFailureNotice({
  speech,
}: {
  speech: Speech;
}): ReactElement | null {
  const { t } = useTranslation();
  return (
    speech.failure && (
      <Notice
        isAnnounced
        icon="volume-off"
        message={t(`common.speechFailure.${speech.failure}`)}
      />
    )
  );
}
