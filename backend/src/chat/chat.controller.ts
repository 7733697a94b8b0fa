import { type MessageView, type ResultOf, chatApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { ChatService } from './chat.service';

@Controller()
export class ChatController {
  constructor(private readonly chat: ChatService) {}

  @Handles(chatApi.send)
  send({ actor, body }: Call<typeof chatApi.send>): Promise<MessageView> {
    return this.chat.send(actor, body);
  }

  @Handles(chatApi.list)
  list({ actor, params, query }: Call<typeof chatApi.list>): Promise<MessageView[]> {
    return this.chat.list(actor, params.id, query.before);
  }

  @Handles(chatApi.unread)
  async unread({
    actor,
    params,
  }: Call<typeof chatApi.unread>): Promise<ResultOf<typeof chatApi.unread>> {
    return { unread: await this.chat.countUnread(actor, params.id) };
  }

  @Handles(chatApi.markRead)
  markRead({ actor, params, body }: Call<typeof chatApi.markRead>): Promise<void> {
    return this.chat.markRead(actor, params.id, body.number);
  }
}
