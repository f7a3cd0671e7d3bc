import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { FilesModule } from '../files/files.module.js';
import { SigningModule } from '../signing/signing.module.js';
import { ProfileViewsService } from './profile-views.service.js';
import { ProfilesController } from './profiles.controller.js';
import { ProfilesService } from './profiles.service.js';
import { ResumeLinksService } from './resume-links.service.js';
import { ResumesController } from './resumes.controller.js';
import { ResumesService } from './resumes.service.js';

@Module({
  imports: [CatalogModule, FilesModule, SigningModule],
  controllers: [ProfilesController, ResumesController],
  providers: [ProfilesService, ProfileViewsService, ResumeLinksService, ResumesService],
  exports: [ProfileViewsService, ResumeLinksService],
})
export class ProfilesModule {}
