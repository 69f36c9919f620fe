import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpeech } from '../../hooks/useSpeech';
import { useTheme } from '../../theme';
import { IconButton, Section, SpeechFailureNotice } from '../common';

interface SpeakableSectionProps {
  title: string;
  /** Spoken after the title. */
  sentences: string[];
  children: ReactNode;
}

/** A section whose heading has a button that reads it aloud. */
export function SpeakableSection({
  title,
  sentences,
  children,
}: SpeakableSectionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const speech = useSpeech();
  const speakSection = (): Promise<void> =>
    speech.speakUtterances([title, ...sentences].map(text => ({ text })));

  return (
    <Section
      title={title}
      action={
        <IconButton
          icon={speech.isSpeaking ? 'stop' : 'volume-up'}
          color={colors.primary}
          accessibilityLabel={
            speech.isSpeaking
              ? t('common.stop')
              : t('guides.speakSection', { title })
          }
          onPress={speech.isSpeaking ? speech.stopSpeech : speakSection}
        />
      }
    >
      <SpeechFailureNotice speech={speech} />
      {children}
    </Section>
  );
}
