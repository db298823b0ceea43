import { resolve } from 'node:path';

import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';

const SERVER_PATHS = /^\/(healthz|auth\/|\.well-known\/)/;

/** Serves the exported web app. Its router owns every page address that is not the server's. */
export function serveWebApp(app: NestExpressApplication, folder: string): void {
  const root = resolve(folder);
  app.use(['/_expo', '/assets'], compression());
  app.useStaticAssets(root, {
    index: false,
    setHeaders: (response: Response, path: string) => {
      if (/[\da-f]{32}/.test(path)) response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
    },
  });
  app.use((request: Request, response: Response, next: NextFunction) => {
    const isPage = request.method === 'GET' && !SERVER_PATHS.test(request.path) && !request.path.includes('.');
    if (isPage) response.sendFile('index.html', { root });
    else next();
  });
}
