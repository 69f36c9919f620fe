import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  IconCircle,
  Row,
  Screen,
  ScrollBody,
} from '../../components/common';

const TOPICS = [
  { id: 'identifier', icon: 'no-accounts' },
  { id: 'position', icon: 'my-location' },
  { id: 'server', icon: 'dns' },
  { id: 'assistant', icon: 'chat-bubble-outline' },
  { id: 'thirdParties', icon: 'map' },
  { id: 'deletion', icon: 'delete-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('notifications.privacy.title')}>
      <ScrollBody>
        {TOPICS.map(({ id, icon }) => (
          <Card key={id}>
            <Row>
              <IconCircle name={icon} size={36} />
              <AppText role="heading" variant="cardTitle">
                {t(`notifications.privacy.${id}.title`)}
              </AppText>
            </Row>
            <AppText>{t(`notifications.privacy.${id}.text`)}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
