import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  CardHeading,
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
            <CardHeading
              variant="section"
              icon={icon}
              iconSize={36}
              title={t(`notifications.privacy.${id}.title`)}
            />
            <AppText>{t(`notifications.privacy.${id}.text`)}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
