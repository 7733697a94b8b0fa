import { Module } from '@nestjs/common';
import { TripsModule } from '../trips/trips.module';
import { ChatController } from './chat.controller';
import { ChatService } from './chat.service';
import { ThreadAccess } from './thread-access';

@Module({
  imports: [TripsModule],
  controllers: [ChatController],
  providers: [ChatService, ThreadAccess],
  exports: [ThreadAccess],
})
export class ChatModule {}
