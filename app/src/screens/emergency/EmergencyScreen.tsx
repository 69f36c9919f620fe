import { MAI112_URL } from '@farol/core/emergency';
import {
  POISON_CENTRE_LINE,
  SOCIAL_EMERGENCY_LINE,
} from '@farol/core/phoneNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Column,
  EmergencyButton,
  ListGroup,
  ListRow,
  Screen,
  ScrollBody,
  Section,
} from '../../components/common';
import { PhoneLineRow } from '../../components/phoneLines/PhoneLineRow';
import { useHealthLines } from '../../components/phoneLines/useHealthLines';
import { useLinking } from '../../hooks/useLinking';
import type { StackScreenProps } from '../../navigation/routes';
import { DialFailureCard } from './DialFailureCard';
import { NoPositionCard } from './NoPositionCard';
import { OperatorQuestions } from './OperatorQuestions';
import { PhraseSection } from './PhraseSection';
import { PositionCard } from './PositionCard';
import { ShareActions } from './ShareActions';
import { usePositionReport } from './usePositionReport';

/** Needs no network, current area or permission. It never dials by itself: `useEmergencyCall` does, before it opens. */
export function EmergencyScreen({
  navigation,
  route,
}: StackScreenProps<'Emergency'>): ReactElement {
  const { t } = useTranslation();
  const linking = useLinking();
  const report = usePositionReport();
  const healthLines = useHealthLines();
  const hasDialFailed = route.params?.hasDialFailed ?? false;

  return (
    <Screen title={t('emergency.title')}>
      {/* The key scrolls back to the top, where the failure is shown. */}
      <ScrollBody key={String(hasDialFailed)}>
        {hasDialFailed && <DialFailureCard />}
        <Column gap="sm">
          <EmergencyButton />
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('emergency.callHint')}
          </AppText>
        </Column>
        <Section title={t('emergency.position.title')}>
          {report ? <PositionCard report={report} /> : <NoPositionCard />}
          <ShareActions report={report} />
        </Section>
        <ListGroup>
          <ListRow
            icon="medical-services"
            title={t('emergency.firstAid')}
            subtitle={t('emergency.firstAidHint')}
            onPress={() => navigation.navigate('FirstAidList')}
          />
          <ListRow
            icon="sign-language"
            title={t('emergency.deaf.title')}
            subtitle={t('emergency.deaf.message')}
            trailingIcon="open-in-new"
            onPress={() => linking.openUrl(MAI112_URL)}
          />
        </ListGroup>
        <OperatorQuestions />
        <PhraseSection report={report} />
        <Section title={t('emergency.lines.title')}>
          <ListGroup footnote={t('emergency.lines.footnote')}>
            {healthLines.map(line => (
              <PhoneLineRow
                key={line.phoneNumber}
                line={line}
                purpose="health"
              />
            ))}
            <PhoneLineRow line={POISON_CENTRE_LINE} purpose="poison" />
            <PhoneLineRow line={SOCIAL_EMERGENCY_LINE} purpose="social" />
          </ListGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
