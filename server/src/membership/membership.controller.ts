import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import { CurrentUserId, Roles } from '../common/access.decorators.js';
import { JsonResponse } from '../common/route.decorators.js';
import {
  type Membership,
  membershipSchema,
  type RedeemReceiptRequest,
  redeemReceiptRequestSchema,
} from './membership.schemas.js';
import { MembershipService } from './membership.service.js';

@Controller('membership')
@Roles('seeker')
export class MembershipController {
  constructor(private readonly membershipService: MembershipService) {}

  @Get()
  @JsonResponse(membershipSchema)
  getMembership(@CurrentUserId() seekerId: string): Promise<Membership> {
    return this.membershipService.getMembership(seekerId);
  }

  @Post()
  @JsonResponse(membershipSchema)
  redeemReceipt(
    @CurrentUserId() seekerId: string,
    @Body({ schema: redeemReceiptRequestSchema }) { storeReceiptId }: RedeemReceiptRequest,
  ): Promise<Membership> {
    return this.membershipService.redeemReceipt(seekerId, storeReceiptId);
  }

  @Delete()
  @JsonResponse(membershipSchema)
  cancelMembership(@CurrentUserId() seekerId: string): Promise<Membership> {
    return this.membershipService.cancelMembership(seekerId);
  }
}
