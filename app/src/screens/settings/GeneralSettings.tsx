import { LANGUAGE_ENDONYMS } from '@farol/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  BottomSheet,
  ListGroup,
  ListRow,
  RadioRow,
  SpeechFailureNotice,
} from '../../components/common';
import { useSpeech } from '../../hooks/useSpeech';
import { useStores } from '../../runtime/RuntimeContext';
import {
  SPEECH_RATES,
  type SpeechRate,
} from '../../services/speech/speechService';
import { THEME_MODES } from '../../stores/settingsStore';
import { LanguageSelector } from './LanguageSelector';

function ThemeSelector(): ReactElement {
  const { t } = useTranslation();
  const settings = useStore(useStores().settings);
  return (
    <ListGroup>
      {THEME_MODES.map(themeMode => (
        <RadioRow
          key={themeMode}
          title={t(`settings.themeModes.${themeMode}`)}
          isSelected={themeMode === settings.themeMode}
          onPress={() => settings.updateSettings({ themeMode })}
        />
      ))}
    </ListGroup>
  );
}

function SpeechRateSelector(): ReactElement {
  const { t } = useTranslation();
  const settings = useStore(useStores().settings);
  const speech = useSpeech();

  function selectRate(speechRate: SpeechRate): void {
    settings.updateSettings({ speechRate });
    speech.speakUtterances([{ text: t('settings.speechSample') }]);
  }

  return (
    <>
      <ListGroup>
        {SPEECH_RATES.map(rate => (
          <RadioRow
            key={rate}
            title={t(`settings.speechRates.${rate}`)}
            isSelected={rate === settings.speechRate}
            onPress={() => selectRate(rate)}
          />
        ))}
      </ListGroup>
      <SpeechFailureNotice speech={speech} />
    </>
  );
}

export function GeneralSettings(): ReactElement {
  const { t } = useTranslation();
  const { language, themeMode, speechRate } = useStore(useStores().settings);
  const [openSheet, setOpenSheet] = useState<
    'language' | 'theme' | 'speechRate' | null
  >(null);
  return (
    <>
      <ListGroup title={t('settings.general')}>
        <ListRow
          icon="language"
          title={t('settings.language')}
          subtitle={LANGUAGE_ENDONYMS[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="contrast"
          title={t('settings.theme')}
          subtitle={t(`settings.themeModes.${themeMode}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <ListRow
          icon="record-voice-over"
          title={t('settings.speechRate')}
          subtitle={t(`settings.speechRates.${speechRate}`)}
          onPress={() => setOpenSheet('speechRate')}
        />
      </ListGroup>
      {openSheet && (
        <BottomSheet
          title={t(`settings.${openSheet}`)}
          onClose={() => setOpenSheet(null)}
        >
          {openSheet === 'language' && <LanguageSelector />}
          {openSheet === 'theme' && <ThemeSelector />}
          {openSheet === 'speechRate' && <SpeechRateSelector />}
        </BottomSheet>
      )}
    </>
  );
}
