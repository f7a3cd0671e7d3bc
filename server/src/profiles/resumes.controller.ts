import { Body, Controller, Delete, Get, Header, Param, Put, Res, StreamableFile } from '@nestjs/common';
import type { Response } from 'express';
import { CurrentUserId, Public, Roles } from '../common/access.decorators.js';
import { JsonResponse, RawResponse } from '../common/route.decorators.js';
import { FileUpload, RequiredFile } from '../files/file-upload.decorators.js';
import {
  type Profile,
  profileSchema,
  resumeFileNameSchema,
  type ResumeSkills,
  resumeSkillsSchema,
} from './profiles.schemas.js';
import { RESUME_UPLOAD_LIMIT } from './resume-files.js';
import { ResumeLinksService } from './resume-links.service.js';
import { ResumesService } from './resumes.service.js';

@Controller()
export class ResumesController {
  constructor(
    private readonly resumeLinksService: ResumeLinksService,
    private readonly resumesService: ResumesService,
  ) {}

  @Put('profile/resume')
  @Roles('seeker')
  @FileUpload(RESUME_UPLOAD_LIMIT, {
    fileName: { type: 'string', description: "Overrides the file part's name, which React Native percent-encodes." },
  })
  @JsonResponse(profileSchema)
  uploadResume(
    @CurrentUserId() seekerId: string,
    @RequiredFile() file: Express.Multer.File,
    @Body('fileName', { schema: resumeFileNameSchema }) fileName: string | undefined,
  ): Promise<Profile> {
    return this.resumesService.uploadResume(seekerId, fileName || file.originalname, file.buffer);
  }

  @Delete('profile/resume')
  @Roles('seeker')
  @JsonResponse(profileSchema)
  deleteResume(@CurrentUserId() seekerId: string): Promise<Profile> {
    return this.resumesService.deleteResume(seekerId);
  }

  @Get('profile/resume/skills')
  @Roles('seeker')
  @JsonResponse(resumeSkillsSchema)
  findResumeSkills(@CurrentUserId() seekerId: string): Promise<ResumeSkills> {
    return this.resumesService.findResumeSkills(seekerId);
  }

  @Get('resumes/:token')
  @Public()
  @RawResponse('application/pdf')
  @Header('Cache-Control', 'no-store')
  async downloadResume(
    @Param('token') token: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<StreamableFile> {
    const { fileName, bytes } = await this.resumeLinksService.downloadResume(token);
    response.attachment(fileName);
    return new StreamableFile(bytes, { type: 'application/pdf' });
  }
}
