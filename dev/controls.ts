import { z } from 'zod';

export const scenarioSchema = z.enum(['storm', 'wildfire', 'calm']);
export type Scenario = z.infer<typeof scenarioSchema>;

export const faultSchema = z.enum(['none', 'delay', 'unavailable', 'empty']);

export const pushFaultSchema = z.enum(['none', 'delay', 'timeout', 'refusal']);

/** The switches that the browser preview and the browser tests set through `PATCH /dev/controls`. */
export const controlsSchema = z.object({
  scenario: scenarioSchema,
  /** Applies between the providers and the server. */
  providerFault: faultSchema,
  /** Applies between the server and the app. */
  apiFault: faultSchema,
  /** Applies between the server and the push gateway. */
  pushFault: pushFaultSchema,
});
export type Controls = z.infer<typeof controlsSchema>;

export const DEFAULT_CONTROLS: Controls = {
  scenario: 'storm',
  providerFault: 'none',
  apiFault: 'none',
  pushFault: 'none',
};

/** Longer than the timeouts of the app and of the warning feeds. */
export const FAULT_DELAY_MS = 25_000;
