import { Global, Module } from '@nestjs/common';
import { InboxController } from './inbox.controller';
import { InboxService } from './inbox.service';
import { PushService } from './push.service';

@Global()
@Module({
  controllers: [InboxController],
  providers: [InboxService, PushService],
  exports: [InboxService],
})
export class InboxModule {}
