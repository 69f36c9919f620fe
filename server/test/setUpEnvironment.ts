import { createTestEnvironment, type TestEnvironment } from './testEnvironment';

/** Registers Jest hooks. The returned object refers to a new environment in each test. */
export function setUpEnvironment(
  settings: Record<string, string> = {},
  sqlDump?: string,
): TestEnvironment {
  const environment = {} as TestEnvironment;
  beforeEach(async () => {
    Object.assign(environment, await createTestEnvironment(settings, sqlDump));
  });
  afterEach(() => environment.close());
  return environment;
}
