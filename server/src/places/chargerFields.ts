import type { Connector } from '@farol/core/places';

/** One word with a digit, such as "PRT-00086". */
const SITE_CODE_PATTERN = /^\S*\d\S*$/;

/** Most sites are named by a code, which tells a driver less than the operator's name. */
export function selectChargerName(name = '', operator?: string): string {
  const isDescriptive = name !== '' && !SITE_CODE_PATTERN.test(name);
  return isDescriptive ? name : operator ?? name;
}

/** Sums the counts of connectors with equal type and power. The most powerful comes first. */
export function groupConnectors(connectors: Connector[]): Connector[] {
  const groupsByKey = new Map<string, Connector>();
  for (const { type, powerKw, count } of connectors) {
    const key = `${type}:${powerKw}`;
    const previousCount = groupsByKey.get(key)?.count ?? 0;
    groupsByKey.set(key, { type, powerKw, count: previousCount + count });
  }
  return [...groupsByKey.values()].sort(
    (first, second) => (second.powerKw ?? 0) - (first.powerKw ?? 0),
  );
}

const MIN_POWER_KW = 1;
const MAX_POWER_KW = 4000;

/** Rounds to 0.1 kW. Returns null for NaN, and for a value that indicates a wrong unit. */
export function normalizePowerKw(powerKw: number): number | null {
  return powerKw >= MIN_POWER_KW && powerKw <= MAX_POWER_KW
    ? Number(powerKw.toFixed(1))
    : null;
}
