import type { Attribution } from '@farol/core/references';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, spacing, type Tone } from '../../theme';
import { AppText, Card, Column, SourceLine } from '../common';

interface SourcedCardProps {
  attribution: Pick<Attribution, 'sourceIds' | 'references'>;
  tone?: Tone;
  children: ReactNode;
}

/** A card of advice that ends with the names of those who gave it. */
export function SourcedCard({
  attribution,
  tone,
  children,
}: SourcedCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card tone={tone}>
      {children}
      <Column gap="xs" style={styles.footer}>
        {attribution.sourceIds.map(sourceId => (
          <SourceLine key={sourceId} sourceId={sourceId} />
        ))}
        {attribution.references.map(({ publisher, type, url }) => (
          <AppText key={url} variant="caption" color="textSecondary">
            {`${publisher} · ${t(`common.sourceType.${type}`)}`}
          </AppText>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    marginTop: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
