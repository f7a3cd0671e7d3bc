import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { CurrentUser, CurrentUserId, Roles, SignedIn } from '../common/access.decorators.js';
import { IdParam, JsonResponse } from '../common/route.decorators.js';
import type { UserRow } from '../database/tables/index.js';
import { FileUpload, RequiredFile } from '../files/file-upload.decorators.js';
import { IMAGE_UPLOAD_LIMIT } from '../files/images.js';
import {
  type Company,
  companySchema,
  type OwnedCompany,
  ownedCompanySchema,
  type SaveCompanyRequest,
  saveCompanyRequestSchema,
} from './companies.schemas.js';
import { CompaniesService } from './companies.service.js';

@Controller()
export class CompaniesController {
  constructor(private readonly companiesService: CompaniesService) {}

  @Get('companies/:id')
  @SignedIn()
  @JsonResponse(companySchema)
  getCompany(@CurrentUser() viewer: UserRow, @IdParam() companyId: string): Promise<Company> {
    return this.companiesService.getCompany(viewer, companyId);
  }

  @Get('company')
  @Roles('recruiter')
  @JsonResponse(ownedCompanySchema)
  getOwnedCompany(@CurrentUserId() recruiterId: string): Promise<OwnedCompany> {
    return this.companiesService.getOwnedCompany(recruiterId);
  }

  @Put('company')
  @Roles('recruiter')
  @JsonResponse(ownedCompanySchema)
  saveCompany(
    @CurrentUserId() recruiterId: string,
    @Body({ schema: saveCompanyRequestSchema }) fields: SaveCompanyRequest,
  ): Promise<OwnedCompany> {
    return this.companiesService.saveCompany(recruiterId, fields);
  }

  @Put('company/logo')
  @Roles('recruiter')
  @FileUpload(IMAGE_UPLOAD_LIMIT)
  @JsonResponse(ownedCompanySchema)
  uploadLogo(@CurrentUserId() recruiterId: string, @RequiredFile() file: Express.Multer.File): Promise<OwnedCompany> {
    return this.companiesService.uploadLogo(recruiterId, file.buffer);
  }

  @Delete('company/logo')
  @Roles('recruiter')
  @JsonResponse(ownedCompanySchema)
  deleteLogo(@CurrentUserId() recruiterId: string): Promise<OwnedCompany> {
    return this.companiesService.deleteLogo(recruiterId);
  }
}
