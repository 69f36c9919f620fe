import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Column,
  IconCircle,
  Row,
  ScrollBody,
  type IconName,
} from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, radii, spacing } from '../../theme';

const PAGE_NUMBERS = [1, 2, 3];

interface OnboardingPageProps {
  pageNumber: number;
  icon?: IconName;
  title: string;
  message: string;
  /** The primary button, and at most one alternative. */
  actions: ReactNode;
  children?: ReactNode;
}

export function OnboardingPage({
  pageNumber,
  icon,
  title,
  message,
  actions,
  children,
}: OnboardingPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The pages share one screen, so a screen reader does not report the change itself.
  useAnnouncement(title);
  return (
    <>
      <ScrollBody>
        <Column gap="base" style={styles.content}>
          {icon && (
            <View style={styles.icon}>
              <IconCircle name={icon} size={children ? 72 : 112} />
            </View>
          )}
          <Column gap="xs">
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          </Column>
          {children}
        </Column>
      </ScrollBody>
      <Column gap="xs" style={styles.footer}>
        <Row
          accessible
          role="img"
          aria-label={t('onboarding.progress', {
            pageNumber,
            pageCount: PAGE_NUMBERS.length,
          })}
          gap="sm"
          style={styles.dots}
        >
          {PAGE_NUMBERS.map(number => (
            <View
              key={number}
              style={[styles.dot, number === pageNumber && styles.activeDot]}
            />
          ))}
        </Row>
        {actions}
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'center' },
  icon: { alignItems: 'center' },
  footer: { paddingHorizontal: spacing.base, paddingBottom: spacing.md },
  dots: { justifyContent: 'center', paddingVertical: spacing.sm },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.neutral.accent,
  },
  activeDot: { width: 24, backgroundColor: colors.primary },
}));
