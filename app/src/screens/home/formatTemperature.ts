export function formatTemperature(celsius: number): string {
  return `${Math.round(celsius)}°`;
}
