import { Controller, Get, ServiceUnavailableException } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Public } from '../common/access.decorators.js';
import { JsonResponse } from '../common/route.decorators.js';
import { Database } from '../database/database.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
@Public()
// Load balancers poll it, and phones use it as their connectivity check.
@SkipThrottle()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @JsonResponse(healthSchema)
  async checkHealth(): Promise<z.input<typeof healthSchema>> {
    await this.database.execute(sql`select 1`).catch((error: unknown) => {
      throw new ServiceUnavailableException('The database is unavailable.', { cause: error });
    });
    return { status: 'ok' };
  }
}
