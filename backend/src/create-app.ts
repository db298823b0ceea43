import 'reflect-metadata';

import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';

import { AppModule } from './app.module';
import type { Config } from './config/config';
import { ErrorsFilter } from './http/errors.filter';
import { ExpressServer } from './http/express-server';
import { refuseOtherBodies } from './http/json-only';
import { serveWebApp } from './http/web-app';

export async function createApp(config: Config): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.with(config), new ExpressServer(), {
    logger: ['error', 'warn'],
    bodyParser: false,
  });
  app.set('trust proxy', config.TRUST_PROXY_HOPS);
  // SQLite runs as WebAssembly, and on plain HTTP there is nothing to upgrade requests to.
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: { scriptSrc: ["'self'", "'wasm-unsafe-eval'"], upgradeInsecureRequests: null },
      },
    }),
  );
  if (config.CORS_ORIGINS.length) app.enableCors({ origin: config.CORS_ORIGINS, exposedHeaders: ['Retry-After'] });
  app.use(refuseOtherBodies);
  app.useBodyParser('json', { limit: '256kb' });
  app.useGlobalPipes(new StandardSchemaValidationPipe());
  app.useGlobalFilters(new ErrorsFilter());
  if (config.WEB_DIR) serveWebApp(app, config.WEB_DIR);
  return app;
}
