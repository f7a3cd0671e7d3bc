import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { CurrentUserId, Roles } from '../common/access.decorators.js';
import { JsonResponse } from '../common/route.decorators.js';
import { FileUpload, RequiredFile } from '../files/file-upload.decorators.js';
import { IMAGE_UPLOAD_LIMIT } from '../files/images.js';
import {
  type Profile,
  profileSchema,
  type UpdateProfileRequest,
  updateProfileRequestSchema,
} from './profiles.schemas.js';
import { ProfilesService } from './profiles.service.js';

@Controller('profile')
@Roles('seeker')
export class ProfilesController {
  constructor(private readonly profilesService: ProfilesService) {}

  @Get()
  @JsonResponse(profileSchema)
  getProfile(@CurrentUserId() seekerId: string): Promise<Profile> {
    return this.profilesService.getProfile(seekerId);
  }

  @Put()
  @JsonResponse(profileSchema)
  updateProfile(
    @CurrentUserId() seekerId: string,
    @Body({ schema: updateProfileRequestSchema }) changes: UpdateProfileRequest,
  ): Promise<Profile> {
    return this.profilesService.updateProfile(seekerId, changes);
  }

  @Post('complete-onboarding')
  @JsonResponse(profileSchema)
  completeOnboarding(@CurrentUserId() seekerId: string): Promise<Profile> {
    return this.profilesService.completeOnboarding(seekerId);
  }

  @Put('photo')
  @FileUpload(IMAGE_UPLOAD_LIMIT)
  @JsonResponse(profileSchema)
  uploadPhoto(@CurrentUserId() seekerId: string, @RequiredFile() file: Express.Multer.File): Promise<Profile> {
    return this.profilesService.uploadPhoto(seekerId, file.buffer);
  }

  @Delete('photo')
  @JsonResponse(profileSchema)
  deletePhoto(@CurrentUserId() seekerId: string): Promise<Profile> {
    return this.profilesService.deletePhoto(seekerId);
  }
}
