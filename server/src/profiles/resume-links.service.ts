import { Injectable, NotFoundException } from '@nestjs/common';
import { addMinutes } from 'date-fns';
import { and, eq, exists, not, or } from 'drizzle-orm';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { applications, companies, type ProfileRow, profiles } from '../database/tables/index.js';
import { FilesService } from '../files/files.service.js';
import { SigningService } from '../signing/signing.service.js';
import { IS_PROFILE_SHARED } from './profile-rows.js';

const RESUME_LINK_TTL_MINUTES = 10;

const claimsSchema = z.object({ seekerId: z.string(), viewerId: z.string() });

@Injectable()
export class ResumeLinksService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly filesService: FilesService,
    private readonly signingService: SigningService,
  ) {}

  async createResumeUrl(profile: ProfileRow, viewerId: string): Promise<string | null> {
    if (!profile.resumeKey) {
      return null;
    }

    const expiresAt = addMinutes(this.clock.now(), RESUME_LINK_TTL_MINUTES);
    const claims = { seekerId: profile.userId, viewerId };
    return `/resumes/${await this.signingService.signToken('resumeDownload', claims, expiresAt)}`;
  }

  /** Checks the viewer's access again, so that a withdrawal, suspension or deletion ends an unexpired link. */
  async downloadResume(token: string): Promise<{ fileName: string; bytes: Uint8Array }> {
    const claims = await this.signingService.verifyToken('resumeDownload', token, claimsSchema);
    const profile = claims && (await this.findVisibleProfile(claims.seekerId, claims.viewerId));
    if (!profile?.resumeKey || !profile.resumeFileName) {
      throw new NotFoundException('This résumé link is no longer valid.');
    }

    return { fileName: profile.resumeFileName, bytes: await this.filesService.readFile(profile.resumeKey) };
  }

  private async findVisibleProfile(seekerId: string, viewerId: string): Promise<ProfileRow | undefined> {
    const applicationsToViewer = this.database
      .select({ id: applications.id })
      .from(applications)
      .innerJoin(companies, eq(companies.id, applications.companyId))
      .where(and(IS_PROFILE_SHARED, eq(companies.ownerUserId, viewerId), not(companies.suspended)));

    const [profile] = await this.database
      .select()
      .from(profiles)
      .where(and(eq(profiles.userId, seekerId), or(eq(profiles.userId, viewerId), exists(applicationsToViewer))));
    return profile;
  }
}
