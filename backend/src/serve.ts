import type { AddressInfo } from 'node:net';

import { ConfigError, readConfig } from './config/config';
import { createApp } from './create-app';

export async function serve(environment: NodeJS.ProcessEnv): Promise<void> {
  try {
    const config = readConfig(environment);
    const app = await createApp(config);
    app.enableShutdownHooks();
    await app.listen(config.PORT, config.HOST);
    const { port } = app.getHttpServer().address() as AddressInfo;
    console.log(`Voice Planner is at http://${config.HOST === '127.0.0.1' ? 'localhost' : config.HOST}:${port}`);
  } catch (error) {
    const portTaken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    if (!portTaken && !(error instanceof ConfigError)) throw error;
    console.error(`Voice Planner cannot start.\n${portTaken ? 'PORT: Already in use.' : (error as Error).message}`);
    process.exit(1);
  }
}
