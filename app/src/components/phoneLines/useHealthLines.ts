import { getMunicipality } from '@farol/core';
import { listHealthLines, type PhoneLine } from '@farol/core/phoneNumbers';
import { useStore } from 'zustand';
import { usePositionMatch } from '../../api/useBoundaries';
import { useCurrentArea } from '../../hooks/useCurrentArea';
import { useStores } from '../../runtime/RuntimeContext';

/** Returns the health lines of the position's region, else of the current area's, else of every region. */
export function useHealthLines(): PhoneLine[] {
  const position = useStore(useStores().position, state => state.position);
  const municipalityCode = usePositionMatch(position)?.municipalityCode;
  const currentArea = useCurrentArea();
  const area = municipalityCode
    ? getMunicipality(municipalityCode)
    : currentArea;
  return listHealthLines(area?.region ?? null);
}
