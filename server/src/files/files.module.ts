import { Module } from '@nestjs/common';
import { QueueModule } from '../queue/queue.module.js';
import { FilesService } from './files.service.js';
import { ImagesController } from './images.controller.js';
import { PdfReaderService } from './pdf-reader.service.js';

@Module({
  imports: [QueueModule],
  controllers: [ImagesController],
  providers: [FilesService, PdfReaderService],
  exports: [FilesService, PdfReaderService],
})
export class FilesModule {}
