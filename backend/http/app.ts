import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Config } from '../core/config';
import { CodedError } from '../core/errors';
import { drain } from './drain';
import { replyWithError } from './errorReplies';

const API_PATH = /^\/(analyses|auth|health|openapi\.json)([/?]|$)/;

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

/** The HTTP server with everything but the modules' routes. */
export async function createApp(config: Config): Promise<FastifyInstance> {
  const { webDir, dataDir, limits } = config;
  const app = createFastify(config);
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas document the API. Checking against them could lock an account's history.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(replyWithError);
  app.decorateRequest('accountId', '');
  allowEmptyJson(app);

  app.addHook('onSend', async (request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
    if (reply.statusCode < 400 || request.raw.complete) return;
    if (!(await drain(request.raw, limits.drainBytes))) reply.header('connection', 'close');
  });

  await app.register(multipart);
  await app.register(rateLimit, {
    global: false,
    max: config.rateLimitPerMinute,
    errorResponseBuilder: (_request, { after }) =>
      new CodedError('rate_limited', `Too many requests. Try again in ${after}.`),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Key & Tempo API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  // Without a web build this serves nothing, and only lends `sendFile` to the audio route.
  await app.register(staticFiles, { root: webDir ?? dataDir, serve: Boolean(webDir) });

  app.setNotFoundHandler(async ({ method, url, headers }, reply) => {
    const isPageVisit = ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');
    if (webDir && isPageVisit && !API_PATH.test(url)) return reply.sendFile('index.html');
    throw new CodedError('not_found', 'There is nothing at this address.');
  });

  const health = {
    summary: 'Is the server up?',
    response: { 200: z.object({ status: z.string() }) },
  };
  app.get('/health', { schema: health }, async () => ({ status: 'ok' }));
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  return app;
}
