import { Global, Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { Environment } from '../config/environment.js';
import { createPool, Database } from './database.js';

@Global()
@Module({
  providers: [
    {
      provide: Database,
      inject: [ConfigService],
      useFactory: (config: ConfigService<Environment, true>) =>
        new Database(createPool(config.get('DATABASE_URL'), config.get('DATABASE_QUERY_TIMEOUT_MS'))),
    },
  ],
  exports: [Database],
})
export class DatabaseModule {}
