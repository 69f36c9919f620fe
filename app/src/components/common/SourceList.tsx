import type { SourceId } from '@farol/core';
import type { Reference } from '@farol/core/references';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { SourceLine } from './SourceLine';
import { Column } from './Stack';

interface SourceListProps {
  sourceIds: SourceId[];
  references: Pick<Reference, 'publisher' | 'type'>[];
  /** Absent for bundled content. */
  fetchTimes?: Partial<Record<SourceId, string>>;
  style?: StyleProp<ViewStyle>;
}

export function SourceList({
  sourceIds,
  references,
  fetchTimes,
  style,
}: SourceListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={style}>
      {sourceIds.map(sourceId => (
        <SourceLine
          key={sourceId}
          sourceId={sourceId}
          fetchedAt={fetchTimes?.[sourceId]}
        />
      ))}
      {references.map(({ publisher, type }, index) => (
        <AppText key={index} variant="caption" color="textSecondary">
          {`${publisher} · ${t(`common.sourceType.${type}`)}`}
        </AppText>
      ))}
    </Column>
  );
}
