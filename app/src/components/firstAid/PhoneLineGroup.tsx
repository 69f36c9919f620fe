import { POISON_CENTRE_LINE } from '@farol/core/phoneNumbers';
import type { ReactElement } from 'react';
import { ListGroup } from '../common';
import { PhoneLineRow } from '../phoneLines/PhoneLineRow';
import { useHealthLines } from '../phoneLines/useHealthLines';

interface PhoneLineGroupProps {
  title?: string;
  hasHealthLine?: boolean;
  hasPoisonCentre?: boolean;
}

/** Call buttons for the region's health line and for the poison centre. */
export function PhoneLineGroup({
  title,
  hasHealthLine,
  hasPoisonCentre,
}: PhoneLineGroupProps): ReactElement | null {
  const healthLines = useHealthLines();
  if (!hasHealthLine && !hasPoisonCentre) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {hasHealthLine &&
        healthLines.map(line => (
          <PhoneLineRow key={line.phoneNumber} line={line} purpose="health" />
        ))}
      {hasPoisonCentre && (
        <PhoneLineRow line={POISON_CENTRE_LINE} purpose="poison" />
      )}
    </ListGroup>
  );
}
