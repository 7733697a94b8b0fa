import { type Board, dispatchApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { DispatchService } from './dispatch.service';

@Controller()
export class DispatchController {
  constructor(private readonly dispatch: DispatchService) {}

  @Handles(dispatchApi.board)
  board({ actor, query }: Call<typeof dispatchApi.board>): Promise<Board> {
    return this.dispatch.getBoard(actor, query);
  }
}
