import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { registerChatRoutes } from './chat/chatRoutes';
import { CollectionCache } from './collections/CollectionCache';
import { registerCollectionRoutes } from './collections/collectionRoutes';
import type { ServerContext } from './context';
import { DatabaseListener } from './database/DatabaseListener';
import { registerDeviceRoutes } from './devices/deviceRoutes';
import { registerHealthRoutes } from './health/healthRoutes';
import { registerMetricsRoutes } from './health/metricsRoutes';
import { registerErrorHandlers } from './http/errors';
import { registerRateLimits } from './http/rateLimits';
import { removeContentTypeOfEmptyBody } from './http/removeContentTypeOfEmptyBody';
import { registerNotificationRoutes } from './notifications/notificationRoutes';
import { StreamHub } from './push/StreamHub';
import { registerStreamRoute, WEBSOCKET_OPTIONS } from './push/streamRoute';
import { COLLECTIONS, FEEDS } from './registry';

const BODY_LIMIT_BYTES = 512 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export function createServer(context: ServerContext): FastifyInstance {
  const { config, logger } = context;
  const loggerInstance: FastifyBaseLogger = logger;
  const server = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    // Requests are not logged, so a child logger for each one would only cost time.
    childLoggerFactory: () => loggerInstance,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The default of 10 s would also limit the onReady hook, which loads and compresses every collection.
    pluginTimeout: 0,
    trustProxy: config.TRUSTED_PROXIES,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  registerErrorHandlers(server);

  const databaseListener = new DatabaseListener(config.DATABASE_URL, logger);
  const collectionCache = new CollectionCache(
    context,
    COLLECTIONS,
    databaseListener,
  );
  const streamHub = new StreamHub(databaseListener);
  collectionCache.on('change', collectionName =>
    streamHub.broadcastMessage({ type: 'collectionChanged', collectionName }),
  );
  server.addHook('onReady', async () => {
    await databaseListener.start();
    await collectionCache.reloadAll();
  });
  server.addHook('preClose', async () => {
    // Otherwise the connection of a request in flight delays the shutdown by the 72 s keep-alive timeout.
    server.server.keepAliveTimeout = 1;
  });
  server.addHook('onClose', async () => {
    await databaseListener.stop();
    await collectionCache.stop();
  });

  server.register(websocket, WEBSOCKET_OPTIONS);
  server.register(swagger, {
    openapi: { info: { title: 'Farol API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });
  server.register(async routes => {
    routes.get('/openapi.json', { schema: { hide: true } }, () =>
      server.swagger(),
    );
    registerCollectionRoutes(routes, COLLECTIONS, collectionCache);
    registerHealthRoutes(routes, context, FEEDS);
    registerMetricsRoutes(routes, context, FEEDS);
  });
  // A scope of its own, so that the collection routes do not pay for rate limiting.
  server.register(async deviceRoutes => {
    deviceRoutes.addHook('onRequest', removeContentTypeOfEmptyBody);
    await registerRateLimits(deviceRoutes, config);
    registerChatRoutes(deviceRoutes, context, collectionCache);
    registerDeviceRoutes(deviceRoutes, context);
    registerNotificationRoutes(deviceRoutes, context);
    registerStreamRoute(deviceRoutes, context, streamHub);
  });
  return server;
}
