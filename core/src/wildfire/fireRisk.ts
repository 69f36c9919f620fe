import { z } from 'zod';
import type { Area, AreaCodes } from '../areas/area';
import { municipalityCodeSchema } from '../areas/municipalities';
import {
  createCollectionSchema,
  sourcedItemSchema,
} from '../collections/collection';
import { addDaysToDate, getLocalDateTime } from '../time/localTime';

export const FIRE_RISK_CLASSES = [1, 2, 3, 4, 5] as const;
export const fireRiskClassSchema = z.literal(FIRE_RISK_CLASSES);
export type FireRiskClass = z.infer<typeof fireRiskClassSchema>;

export const fireRiskSchema = sourcedItemSchema.extend({
  municipalityCode: municipalityCodeSchema,
  /** The calendar day in mainland Portugal to which the class applies. */
  date: z.iso.date(),
  riskClass: fireRiskClassSchema,
});
export type FireRisk = z.infer<typeof fireRiskSchema>;

export const fireRiskCollectionSchema = createCollectionSchema(fireRiskSchema);
export type FireRiskCollection = z.infer<typeof fireRiskCollectionSchema>;

/** `notPublished`: IPMA has no class for the islands. `unavailable`: none is known for the date. */
export type AreaFireRisk =
  | { status: 'published'; fireRisk: FireRisk }
  | { status: 'notPublished' | 'unavailable' };

/** Returns the mainland's calendar day, `dayOffset` days from `now`. */
export function getFireRiskDate(now: Date, dayOffset: number): string {
  return addDaysToDate(getLocalDateTime(now, 'Europe/Lisbon').date, dayOffset);
}

export function isMunicipalityInArea(
  municipalityCode: string | null,
  area: AreaCodes,
): boolean {
  return (
    municipalityCode?.startsWith(area.municipalityCode ?? area.districtCode) ??
    false
  );
}

/** Returns the class of a municipality on `date`, or the highest class in a whole district. */
export function getAreaFireRisk(
  fireRisks: readonly FireRisk[],
  area: Area,
  date: string,
): AreaFireRisk {
  if (area.region !== 'mainland') {
    return { status: 'notPublished' };
  }
  const [fireRisk] = fireRisks
    .filter(
      item =>
        item.date === date && isMunicipalityInArea(item.municipalityCode, area),
    )
    .sort((first, second) => second.riskClass - first.riskClass);
  return fireRisk
    ? { status: 'published', fireRisk }
    : { status: 'unavailable' };
}

/** Returns the classes on `date` by municipality code. */
export function indexFireRiskClasses(
  fireRisks: readonly FireRisk[],
  date: string,
): Map<string, FireRiskClass> {
  return new Map(
    fireRisks
      .filter(fireRisk => fireRisk.date === date)
      .map(({ municipalityCode, riskClass }) => [municipalityCode, riskClass]),
  );
}
