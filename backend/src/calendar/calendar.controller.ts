import { type CalendarEntry, type ResultOf, calendarApi } from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { CalendarService } from './calendar.service';

@Controller()
export class CalendarController {
  constructor(private readonly calendar: CalendarService) {}

  @Handles(calendarApi.list)
  list({ actor }: Call<typeof calendarApi.list>): Promise<CalendarEntry[]> {
    return this.calendar.list(actor);
  }

  @Handles(calendarApi.suggest)
  suggest(): Promise<ResultOf<typeof calendarApi.suggest>> {
    return this.calendar.suggest();
  }

  @Handles(calendarApi.add)
  add({ actor, body }: Call<typeof calendarApi.add>): Promise<CalendarEntry> {
    return this.calendar.add(actor, body);
  }

  @Handles(calendarApi.remove)
  remove({ actor, params }: Call<typeof calendarApi.remove>): Promise<void> {
    return this.calendar.remove(actor, params.id);
  }
}
