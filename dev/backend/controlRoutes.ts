import {
  alertLevelSchema,
  DAY_MS,
  hazardSchema,
  warningAreaCodeSchema,
} from '@farol/core';
import type { ServerContext } from '@farol/server/src/context';
import type { Feed } from '@farol/server/src/feeds/feed';
import { ingestFeed } from '@farol/server/src/feeds/ingestFeed';
import { FEEDS } from '@farol/server/src/registry';
import { warningCollection } from '@farol/server/src/warnings/warningCollection';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { controlsSchema } from '../controls';
import type { FixtureState } from '../fixtures/providerFixture';
import { createPlannedWarnings } from '../fixtures/warnings/scenarioWarnings';

const warningRequestSchema = z.object({
  areaCode: warningAreaCodeSchema,
  hazard: hazardSchema,
  level: alertLevelSchema,
});
export type WarningRequest = z.infer<typeof warningRequestSchema>;

/** Places and boundaries do not depend on the scenario. */
export const SCENARIO_FEEDS = FEEDS.filter(feed => feed.intervalMs < DAY_MS);

export function registerControlRoutes(
  server: FastifyInstance,
  context: ServerContext,
  state: FixtureState,
): void {
  const routes = server.withTypeProvider<ZodTypeProvider>();

  async function ingestFixtureFeeds(feeds: Feed[]): Promise<void> {
    if (context.config.FEED_MIRROR_URL) {
      await Promise.all(feeds.map(feed => ingestFeed(context, feed)));
    }
  }

  routes.get('/dev/controls', () => controlsSchema.parse(state));

  routes.patch(
    '/dev/controls',
    { schema: { body: controlsSchema.partial() } },
    async ({ body }) => {
      Object.assign(state, body);
      if (body.scenario) {
        state.scenarioStartTime = context.clock.now();
        state.publishedWarnings = [];
      }
      if (body.scenario || body.providerFault) {
        await ingestFixtureFeeds(SCENARIO_FEEDS);
      }
      return controlsSchema.parse(state);
    },
  );

  routes.post(
    '/dev/warnings',
    { schema: { body: warningRequestSchema } },
    async ({ body: { areaCode, hazard, level } }, reply) => {
      const otherWarnings = state.publishedWarnings.filter(
        row => row.areaCode !== areaCode || row.hazard !== hazard,
      );
      state.publishedWarnings = [
        ...otherWarnings,
        ...createPlannedWarnings(
          [hazard, level, 0, 6, [areaCode]],
          context.clock.now(),
        ),
      ];
      await ingestFixtureFeeds(warningCollection.feeds);
      return reply.code(204).send();
    },
  );
}
