import { getSource, type SourceId } from '@farol/core';
import type { ReactElement } from 'react';
import { useLinking } from '../../hooks/useLinking';
import { ListRow, useSourceText } from '../common';

interface SourceRowProps {
  sourceId: SourceId;
  /** Defaults to the source's full name. */
  subtitle?: string;
}

/** A row of a `ListGroup` that opens the source's website. */
export function SourceRow({
  sourceId,
  subtitle,
}: SourceRowProps): ReactElement {
  const linking = useLinking();
  const { fullName, type, url } = getSource(sourceId);
  return (
    <ListRow
      icon={type === 'official' ? 'verified' : 'public'}
      title={useSourceText({ sourceId })}
      subtitle={subtitle ?? fullName}
      trailingIcon="open-in-new"
      onPress={() => linking.openUrl(url)}
    />
  );
}
