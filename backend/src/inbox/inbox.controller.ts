import { type ResultOf, inboxApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { Expo } from 'expo-server-sdk';
import { SessionsService } from '../auth/sessions.service';
import { ApiError } from '../common/api-error';
import { type Call, Handles } from '../http/handles.decorator';
import { InboxService } from './inbox.service';

@Controller()
export class InboxController {
  constructor(
    private readonly inbox: InboxService,
    private readonly sessions: SessionsService,
  ) {}

  @Handles(inboxApi.list)
  list({ actor, query }: Call<typeof inboxApi.list>): Promise<ResultOf<typeof inboxApi.list>> {
    return this.inbox.list(actor.id, query);
  }

  @Handles(inboxApi.markRead)
  markRead({ actor, body }: Call<typeof inboxApi.markRead>): Promise<void> {
    return this.inbox.markRead(actor.id, body.ids);
  }

  @Handles(inboxApi.registerDevice)
  registerDevice({ actor, body }: Call<typeof inboxApi.registerDevice>): Promise<void> {
    if (!Expo.isExpoPushToken(body.token)) throw ApiError.atField('token', 'invalid');
    return this.sessions.setPushToken(actor.sessionId, body.token);
  }
}
