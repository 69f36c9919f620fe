import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row } from '../../components/common';
import { spacing } from '../../theme';

const LIST_ITEM_PATTERN = /^(•|\d+\.) (.*)$/;

function Paragraph({ text }: { text: string }): ReactElement {
  const lines = text.split('\n');
  const isList = lines.some(line => LIST_ITEM_PATTERN.test(line));
  return (
    <Column gap="xs">
      {lines.map((line, index) => {
        const [, marker, itemText] = LIST_ITEM_PATTERN.exec(line) ?? [];
        return marker ? (
          <Row key={index} accessible gap="xs" align="flex-start">
            <AppText color="textSecondary" style={styles.marker}>
              {marker}
            </AppText>
            <AppText>{itemText}</AppText>
          </Row>
        ) : (
          <AppText key={index} variant={isList ? 'cardTitle' : 'body'}>
            {line}
          </AppText>
        );
      })}
    </Column>
  );
}

/** Lays out plain text. Lines that start with a bullet or a number get a hanging indent, under their heading. */
export function AnswerText({ text }: { text: string }): ReactElement {
  return (
    <Column gap="md">
      {text.split('\n\n').map((paragraph, index) => (
        <Paragraph key={index} text={paragraph} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { flexShrink: 0, minWidth: spacing.base },
});
