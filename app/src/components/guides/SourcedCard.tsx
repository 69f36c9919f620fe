import type { Attribution } from '@farol/core/references';
import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles, spacing, type Tone } from '../../theme';
import { Card, SourceList } from '../common';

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
  const styles = useStyles();
  return (
    <Card tone={tone}>
      {children}
      <SourceList
        sourceIds={attribution.sourceIds}
        references={attribution.references}
        style={styles.footer}
      />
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
