import { Controller, Get, Query } from '@nestjs/common';
import { SignedIn } from '../common/access.decorators.js';
import { JsonResponse } from '../common/route.decorators.js';
import {
  type SkillsQuery,
  skillsQuerySchema,
  type SkillSuggestions,
  skillSuggestionsSchema,
} from './catalog.schemas.js';
import { SkillsService } from './skills.service.js';

@Controller('skills')
@SignedIn()
export class SkillsController {
  constructor(private readonly skillsService: SkillsService) {}

  @Get()
  @JsonResponse(skillSuggestionsSchema)
  suggestSkills(@Query({ schema: skillsQuerySchema }) query: SkillsQuery): Promise<SkillSuggestions> {
    return this.skillsService.suggestSkills(query);
  }
}
