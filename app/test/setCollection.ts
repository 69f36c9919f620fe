import { TEST_TIME } from '@farol/core/test';
import type { TestServices } from './renderApp';

export function setCollection(
  services: TestServices,
  name: string,
  items: unknown[],
  fetchedAt = TEST_TIME,
): void {
  services.http.setResponse(`GET /${name}`, { items, fetchedAt });
}
