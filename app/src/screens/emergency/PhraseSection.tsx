import {
  listEmergencyPhrases,
  spellCoordinatesInPortuguese,
  type EmergencyPhrase,
} from '@farol/core/emergency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Column,
  IconCircle,
  ListGroup,
  Row,
  Section,
  SpeechFailureNotice,
  Touchable,
} from '../../components/common';
import { useLanguage } from '../../hooks/useLanguage';
import { useSpeech } from '../../hooks/useSpeech';
import { spacing } from '../../theme';
import type { PositionReport } from './usePositionReport';

export function PhraseSection({
  report,
}: {
  report: PositionReport | null;
}): ReactElement {
  const { t } = useTranslation();
  const phrases = listEmergencyPhrases(useLanguage());
  // The spelled coordinates carry no caveat, so a doubtful fix would send a crew to the wrong spot.
  const hasReliableFix =
    report !== null && !report.isStale && !report.isApproximate;
  return (
    <Section title={t('emergency.phrases.title')}>
      <AppText variant="secondary" color="textSecondary">
        {t('emergency.phrases.hint')}
      </AppText>
      <ListGroup>
        {phrases.map(phrase => (
          <PhraseRow key={phrase.portuguese} {...phrase} />
        ))}
        {hasReliableFix && (
          <PhraseRow
            portuguese={spellCoordinatesInPortuguese(report.position)}
            translation={t('emergency.phrases.position')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

function PhraseRow({ portuguese, translation }: EmergencyPhrase): ReactElement {
  const speech = useSpeech();
  const speakPhrase = (): Promise<void> =>
    speech.speakUtterances([{ text: portuguese, language: 'pt' }]);
  return (
    <>
      <Touchable
        aria-label={[translation, portuguese].filter(Boolean).join(' ')}
        onPress={speech.isSpeaking ? speech.stopSpeech : speakPhrase}
        style={styles.row}
      >
        <Row>
          <Column isFlexible>
            {translation !== null && (
              <AppText variant="secondary" color="textSecondary">
                {translation}
              </AppText>
            )}
            <AppText variant="step">{portuguese}</AppText>
          </Column>
          <IconCircle
            name={speech.isSpeaking ? 'stop' : 'volume-up'}
            size={36}
          />
        </Row>
      </Touchable>
      {speech.failure && (
        <View style={styles.notice}>
          <SpeechFailureNotice speech={speech} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.base, paddingVertical: spacing.md },
  notice: { paddingHorizontal: spacing.base, paddingBottom: spacing.md },
});
