import { Body, Controller, Delete, Get, Header, Put } from '@nestjs/common';
import { type User, userSchema } from '../auth/auth.schemas.js';
import { CurrentUser, CurrentUserId, SignedIn } from '../common/access.decorators.js';
import { EmptyResponse, JsonResponse } from '../common/route.decorators.js';
import type { UserRow } from '../database/tables/index.js';
import { AccountExportService } from './account-export.service.js';
import {
  type AccountExport,
  accountExportSchema,
  type ChooseRoleRequest,
  chooseRoleRequestSchema,
} from './account.schemas.js';
import { AccountService } from './account.service.js';

@Controller('account')
@SignedIn()
export class AccountController {
  constructor(
    private readonly accountExportService: AccountExportService,
    private readonly accountService: AccountService,
  ) {}

  @Get()
  @JsonResponse(userSchema)
  getAccount(@CurrentUser() user: UserRow): User {
    return user;
  }

  @Put('role')
  @JsonResponse(userSchema)
  chooseRole(
    @CurrentUserId() userId: string,
    @Body({ schema: chooseRoleRequestSchema }) choice: ChooseRoleRequest,
  ): Promise<User> {
    return this.accountService.chooseRole(userId, choice);
  }

  @Get('export')
  @Header('Cache-Control', 'no-store')
  @JsonResponse(accountExportSchema)
  exportAccount(@CurrentUser() user: UserRow): Promise<AccountExport> {
    return this.accountExportService.exportAccount(user);
  }

  @Delete()
  @EmptyResponse()
  deleteAccount(@CurrentUser() user: UserRow): Promise<void> {
    return this.accountService.deleteAccount(user);
  }
}
