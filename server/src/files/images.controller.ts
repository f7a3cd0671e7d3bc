import { Controller, Get, Header, StreamableFile } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { Public } from '../common/access.decorators.js';
import { IdParam, RawResponse } from '../common/route.decorators.js';
import { FilesService } from './files.service.js';
import { getImageKey } from './images.js';

@Controller('images')
@Public()
// Image requests carry no session, and mobile carriers put many users behind one IP address.
@SkipThrottle()
export class ImagesController {
  constructor(private readonly filesService: FilesService) {}

  @Get(':id.webp')
  @RawResponse('image/webp')
  @Header('Cache-Control', 'private, max-age=31536000, immutable')
  @Header('Cross-Origin-Resource-Policy', 'cross-origin')
  async getImage(@IdParam() imageId: string): Promise<StreamableFile> {
    return new StreamableFile(await this.filesService.readFile(getImageKey(imageId)), { type: 'image/webp' });
  }
}
