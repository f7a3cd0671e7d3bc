import { randomUUID } from 'node:crypto';
import { BadRequestException, ConflictException, Injectable } from '@nestjs/common';
import { fileTypeFromBuffer } from 'file-type';
import { Clock } from '../common/clock.js';
import { Database, type Transaction } from '../database/database.js';
import type { UploadLimit } from '../files/file-upload.decorators.js';
import { FilesService } from '../files/files.service.js';
import { PdfReaderService } from '../files/pdf-reader.service.js';
import { getProfileRow, lockProfileRow, updateProfileRow } from './profile-rows.js';
import type { Profile, ResumeSkills } from './profiles.schemas.js';
import { ProfilesService } from './profiles.service.js';
import { findSkillsInText } from './resume-skills.js';

const MAX_FILE_NAME_LENGTH = 200;

export const RESUME_UPLOAD_LIMIT: UploadLimit = {
  maxBytes: 5 * 1024 * 1024,
  message: 'The résumé must be a PDF of 5 MB or less.',
};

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
    await this.pdfReaderService.assertReadable(bytes);

    const key = `resumes/${randomUUID()}.pdf`;
    await this.filesService.storeFile({ key, bytes }, (transaction) =>
      this.replaceResume(transaction, seekerId, { key, fileName: toPdfFileName(fileName) }),
    );
    return this.profilesService.getProfile(seekerId);
  }

  async deleteResume(seekerId: string): Promise<Profile> {
    await this.database.transaction((transaction) => this.replaceResume(transaction, seekerId, null));
    return this.profilesService.getProfile(seekerId);
  }

  async findResumeSkills(seekerId: string): Promise<ResumeSkills> {
    const { resumeKey } = await getProfileRow(this.database, seekerId);
    if (!resumeKey) {
      throw new ConflictException('Upload your résumé first.');
    }

    const text = await this.pdfReaderService.extractText(await this.filesService.readFile(resumeKey));
    return { skills: findSkillsInText(text), hasText: text.trim() !== '' };
  }

  private async replaceResume(
    transaction: Transaction,
    seekerId: string,
    resume: { key: string; fileName: string } | null,
  ): Promise<void> {
    const profile = await lockProfileRow(transaction, seekerId);
    await updateProfileRow(transaction, seekerId, {
      resumeKey: resume && resume.key,
      resumeFileName: resume && resume.fileName,
      resumeUploadedAt: resume && this.clock.now(),
    });
    await this.filesService.enqueueDeletion(transaction, [profile.resumeKey]);
  }
}

/** The name always ends in `.pdf`, because the recruiter's device chooses a viewer by extension. */
function toPdfFileName(uploadName: string): string {
  const fileName = uploadName
    .replace(/\p{Cc}/gu, '')
    .replace(/[/\\]/g, '_')
    .slice(0, MAX_FILE_NAME_LENGTH)
    .toWellFormed();
  return /\.pdf$/i.test(fileName) ? fileName : `${fileName}.pdf`;
}
