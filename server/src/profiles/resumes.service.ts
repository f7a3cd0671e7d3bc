import { BadRequestException, ConflictException, Injectable } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import { Clock } from '../common/clock.js';
import { Database, type Transaction } from '../database/database.js';
import { FilesService } from '../files/files.service.js';
import { PdfReaderService } from '../files/pdf-reader.service.js';
import { getProfileRow, lockProfileRow, updateProfileRow } from './profile-rows.js';
import type { Profile, ResumeSkills } from './profiles.schemas.js';
import { ProfilesService } from './profiles.service.js';
import { createResumeFile, RESUME_UPLOAD_LIMIT, type ResumeFile } from './resume-files.js';

@Injectable()
export class ResumesService {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly filesService: FilesService,
    private readonly pdfReaderService: PdfReaderService,
    private readonly profilesService: ProfilesService,
  ) {}

  async uploadResume(seekerId: string, fileName: string, bytes: Buffer): Promise<Profile> {
    const fileType = await fileTypeFromBuffer(bytes);
    if (fileType?.mime !== 'application/pdf') {
      throw new BadRequestException(RESUME_UPLOAD_LIMIT.message);
    }

    const file = createResumeFile(fileName, bytes, await this.pdfReaderService.extractText(bytes));
    await this.filesService.storeFile(file, (transaction) => this.replaceResume(transaction, seekerId, file));
    return this.profilesService.getProfile(seekerId);
  }

  async deleteResume(seekerId: string): Promise<Profile> {
    await this.database.transaction((transaction) => this.replaceResume(transaction, seekerId, null));
    return this.profilesService.getProfile(seekerId);
  }

  async findResumeSkills(seekerId: string): Promise<ResumeSkills> {
    const { resumeKey, resumeSkills } = await getProfileRow(this.database, seekerId);
    if (!resumeKey) {
      throw new ConflictException('Upload your résumé first.');
    }
    return { skills: resumeSkills ?? [], hasText: resumeSkills !== null };
  }

  private async replaceResume(transaction: Transaction, seekerId: string, resume: ResumeFile | null): Promise<void> {
    const profile = await lockProfileRow(transaction, seekerId);
    await updateProfileRow(transaction, seekerId, {
      resumeKey: resume && resume.key,
      resumeFileName: resume && resume.fileName,
      resumeSkills: resume && resume.skills,
      resumeUploadedAt: resume && this.clock.now(),
    });
    await this.filesService.enqueueDeletion(transaction, [profile.resumeKey]);
  }
}
