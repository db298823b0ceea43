import { join } from 'node:path';

import { Inject, Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';

import { CONFIG, ConfigError, type Config } from '../config/config';
import { connectPostgres, embedPostgres, type Connection } from './connections';

@Injectable()
export class DbService implements OnModuleInit, OnApplicationShutdown {
  private connection?: Connection;

  constructor(@Inject(CONFIG) private readonly config: Config) {}

  get db(): Connection['db'] {
    return this.connection!.db;
  }

  async onModuleInit(): Promise<void> {
    const { DATABASE_URL, DATA_DIR } = this.config;
    const folder = join(DATA_DIR, 'db');
    try {
      this.connection = await (DATABASE_URL ? connectPostgres(DATABASE_URL) : embedPostgres(folder));
    } catch (error) {
      if (error instanceof ConfigError) throw error;
      const what = DATABASE_URL ? 'DATABASE_URL: The database' : `DATA_DIR: The database in ${folder}`;
      const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
      throw new ConfigError(`${what} could not be opened (${message || code}).`);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.connection?.close();
  }
}
