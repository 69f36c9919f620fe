import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column } from './Stack';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows in one card, under a small upper-case heading. */
export function ListGroup({
  title,
  footnote,
  children,
}: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title !== undefined && (
        <AppText
          role="heading"
          variant="overline"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={index > 0 && styles.dividedRow}>{child}</View>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.footnote}
        >
          {footnote}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
  card: { padding: 0, gap: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
