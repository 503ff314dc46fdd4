import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { LIMITS } from '../domain/limits.js';
import { respond } from './controllers/respond.js';
import { authorize } from './middleware/authorize.js';
import { sendError, unknownRoute } from './middleware/errors.js';
import { webBuild } from './middleware/webBuild.js';
import { throttle } from './middleware/throttle.js';
import { routes } from './routes/index.js';
import { describeRoutes } from './routes/shared/openapi.js';

// Whatever the Content-Type says: a body that was quietly ignored would make a PUT change nothing.
const bodyOptions = { limit: LIMITS.requestBytes, type: () => true };
const readJson = express.json(bodyOptions);
const readFile = express.raw(bodyOptions);

const contentSecurityPolicy = {
  directives: {
    // Upgrading requests would blank the app on plain HTTP over a company's own Wi-Fi.
    upgradeInsecureRequests: null,
    // The barcode decoder is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  },
};

// Large chunks, since each one is a round trip to another thread.
const COMPRESSION = { level: 1, threshold: '8kb', chunkSize: 128 * 1024 };

/** `runtime` is `{db, signingKey, mailer, settings}`. */
export function createApp(runtime) {
  const app = express().disable('etag').set('trust proxy', runtime.settings.trustedProxies);
  app.use(helmet({ contentSecurityPolicy }), compression(COMPRESSION));

  let description;
  app.get('/health', (_request, response) => response.json({ ok: true }));
  app.get('/openapi.json', (_request, response) => response.json((description ??= describeRoutes(routes))));
  for (const route of routes) {
    app[route.method](
      route.path,
      route.throttled ? throttle() : [],
      authorize(runtime, route.permission),
      route.takesFile ? readFile : readJson,
      respond(route),
    );
  }
  return app.use(webBuild, unknownRoute, sendError);
}
