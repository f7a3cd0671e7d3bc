import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.js';
import { MembershipModule } from '../membership/membership.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { AccountExportService } from './account-export.service.js';
import { AccountController } from './account.controller.js';
import { AccountService } from './account.service.js';

@Module({
  imports: [FilesModule, MembershipModule, NotificationsModule],
  controllers: [AccountController],
  providers: [AccountExportService, AccountService],
})
export class AccountModule {}
