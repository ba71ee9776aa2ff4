import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { WsAdapter } from '@nestjs/platform-ws';
import { AppModule } from './app.module';
import { assertMigrated, connectDatabase } from './database/data-source';
import { getErrorCode } from './error-code';
import { configureHttp, createHttpAdapter } from './http/configure-http';
import { IpLocator } from './nearby/ip-locator';
import { OperatorError } from './operator-error';
import { Clock } from './platform/clock';
import { createLogger, createNestLogger } from './platform/logging';
import type { ServerDependencies } from './platform/platform.module';

/** Entry points hand in what differs from production, such as a test's clock. */
export type ServerOptions = Pick<ServerDependencies, 'settings'> &
  Partial<Omit<ServerDependencies, 'dataSource'>>;

export async function startServer(options: ServerOptions): Promise<NestFastifyApplication> {
  const {
    settings,
    clock = new Clock(),
    logger = createLogger(),
    ipLocator = new IpLocator(),
  } = options;
  const dataSource = await connectDatabase(settings.DATABASE_URL);
  await assertMigrated(dataSource);

  const application = await NestFactory.create<NestFastifyApplication>(
    AppModule.register({ settings, clock, logger, dataSource, ipLocator }),
    createHttpAdapter(settings),
    { logger: createNestLogger(logger), abortOnError: false },
  );
  await configureHttp(application, settings, logger);
  application.useWebSocketAdapter(new WsAdapter(application));

  try {
    await application.listen(settings.PORT, settings.HOST);
  } catch (error) {
    await application.close();
    if (getErrorCode(error) !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${settings.PORT} is in use. Set PORT to a free port.`);
  }
  logger.info({ url: await application.getUrl() }, 'listening');
  return application;
}
