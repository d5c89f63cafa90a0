import multipart from '@fastify/multipart';
import rateLimit, {
  type FastifyRateLimitStore,
  type FastifyRateLimitStoreCtor,
} from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Config } from '../core/config';
import { CodedError } from '../core/errors';
import type { Health } from '../services/health';
import type { RateCounts } from '../services/rateCounts';
import { answersWith, replyWithError } from './errorReplies';
import { drain, requireProgress } from './requestBodies';

const API_PATH = /^\/(account|analyses|auth|health|openapi\.json)([/?]|$)/;

function createFastify({ trustProxy, logLevel, limits }: Config): FastifyInstance {
  try {
    return Fastify({
      logger: { level: logLevel },
      trustProxy,
      bodyLimit: 64 * 1024,
      connectionTimeout: limits.stallMs,
      requestTimeout: limits.requestMs,
      frameworkErrors: replyWithError,
      // Fastify's own 503 would not have the contract's shape.
      return503OnClosing: false,
    });
  } catch (cause) {
    throw new Error('TRUST_PROXY must list addresses or ranges, such as 127.0.0.1.', { cause });
  }
}

/** Clients that always send a JSON content type also send it with no body. */
function allowEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null)),
  );
}

function storeFor(counts: RateCounts): FastifyRateLimitStoreCtor {
  return class implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore['incr'] = (key, done, windowMs, most) =>
      void counts
        .add(key, windowMs, most)
        .then(({ count, leftMs }) => done(null, { current: count, ttl: leftMs }), done);
    child = () => this;
  };
}

/** The HTTP server without the modules' routes. Without `sharedCounts` it counts in memory. */
export async function createApp(
  config: Config,
  sharedCounts?: RateCounts,
): Promise<FastifyInstance> {
  const { webDir, limits } = config;
  const app = createFastify(config);
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas document the API. Checking against them could lock an account's history.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(replyWithError);
  app.decorateRequest('accountId', '');
  allowEmptyJson(app);

  app.addHook('onRequest', async ({ raw }) => requireProgress(raw, limits));
  app.addHook('onSend', async (request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
    if (reply.statusCode < 400 || request.raw.complete) return;
    if (!(await drain(request.raw, limits.drainBytes))) reply.header('connection', 'close');
  });

  await app.register(multipart);
  await app.register(rateLimit, {
    global: false,
    max: config.rateLimitPerMinute,
    store: sharedCounts && storeFor(sharedCounts),
    // Guests need no database, so they are served while it is down.
    skipOnError: true,
    errorResponseBuilder: (_request, { after }) =>
      new CodedError('rate_limited', `Too many requests. Try again in ${after}.`),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Key & Tempo API', version: '2' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  if (webDir) await app.register(staticFiles, { root: webDir });

  app.setNotFoundHandler(async ({ method, url, headers }, reply) => {
    const isPageVisit = ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');
    if (webDir && isPageVisit && !API_PATH.test(url)) return reply.sendFile('index.html');
    throw new CodedError('not_found', 'There is nothing at this address.');
  });

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  return app;
}

export function addHealthRoute(app: FastifyInstance, health: Health): void {
  const schema = {
    summary: 'Can the server do its work?',
    response: answersWith(z.object({ status: z.literal('ok') })),
  };
  app.get('/health', { schema }, async () => {
    const down = await health();
    if (down.length === 0) return { status: 'ok' };
    throw new CodedError('busy', `Not working: ${down.join(', ')}.`, { retryAfterSec: 5 });
  });
}
