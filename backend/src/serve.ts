import type { AddressInfo } from 'node:net';

import { ConfigError, readConfig } from './config/config';
import { createApp } from './create-app';

/** The setting to blame when the server cannot listen. */
function blameFor({ code, syscall }: NodeJS.ErrnoException): string | undefined {
  if (syscall !== 'listen' && syscall !== 'getaddrinfo') return undefined;
  if (code === 'EADDRINUSE') return 'PORT: Already in use.';
  return code === 'EACCES' ? 'PORT: Not allowed for this user.' : 'HOST: Not an address of this machine.';
}

export async function serve(environment: NodeJS.ProcessEnv): Promise<void> {
  try {
    const config = readConfig(environment);
    const app = await createApp(config);
    app.enableShutdownHooks();
    await app.listen(config.PORT, config.HOST);
    const { port } = app.getHttpServer().address() as AddressInfo;
    const host = config.HOST === '127.0.0.1' ? 'localhost' : config.HOST.replace(/.*:.*/, '[$&]');
    console.log(`Voice Planner is at http://${host}:${port}`);
  } catch (error) {
    const reason = error instanceof ConfigError ? error.message : blameFor(error as Error);
    if (!reason) throw error;
    console.error(`Voice Planner cannot start.\n${reason}`);
    process.exit(1);
  }
}
