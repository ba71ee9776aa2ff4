import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { type NestFastifyApplication, FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import type { Logger } from 'pino';
import backendPackage from '../../package.json' with { type: 'json' };
import type { Settings } from '../settings';
import { RefusalFilter, sendRefusal } from './refusal.filter';
import { createValidationPipes } from './validation';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const MAX_FORM_FIELDS = 10;
const MIN_COMPRESSED_BYTES = 32 * 1024;
const CORS_MAX_AGE_SECONDS = 7200;

export function createHttpAdapter(settings: Settings): FastifyAdapter {
  return new FastifyAdapter({
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: MAX_JSON_BODY_BYTES,
    genReqId: () => randomUUID(),
    // The router refuses a malformed URL or an oversized path parameter before any filter runs.
    frameworkErrors: sendRefusal,
  });
}

function addRequestLog(application: NestFastifyApplication, logger: Logger): void {
  const fastify = application.getHttpAdapter().getInstance();
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id).header('x-content-type-options', 'nosniff');
    done();
  });
  // Logs the route pattern, not the URL: query strings hold positions and search terms.
  fastify.addHook('onResponse', (request, reply, done) => {
    logger.info({
      requestId: request.id,
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
    done();
  });
}

function addOpenApiDocument(application: NestFastifyApplication): void {
  const config = new DocumentBuilder()
    .setTitle('Hoverbook API')
    .setVersion(backendPackage.version)
    .addBearerAuth()
    .build();
  const createDocument = () => SwaggerModule.createDocument(application, config);
  SwaggerModule.setup('openapi', application, createDocument, {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}

export async function configureHttp(
  application: NestFastifyApplication,
  settings: Settings,
  logger: Logger,
): Promise<void> {
  addRequestLog(application, logger);
  if (settings.CORS_ORIGINS.length > 0) {
    application.enableCors({
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: CORS_MAX_AGE_SECONDS,
    });
  }
  await application.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    globalDecompression: false,
  });
  await application.register(multipart, { limits: { files: 1, fields: MAX_FORM_FIELDS } });

  // A media file never changes under its name, so clients may cache it indefinitely.
  await mkdir(settings.MEDIA_DIR, { recursive: true });
  application.useStaticAssets({
    root: settings.MEDIA_DIR,
    prefix: '/media/',
    maxAge: '1y',
    immutable: true,
  });

  application.useGlobalPipes(...createValidationPipes());
  application.useGlobalFilters(new RefusalFilter());
  addOpenApiDocument(application);
}
