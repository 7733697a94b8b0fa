import { type ServiceDate, cairoDate } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';

@Injectable()
export class Clock {
  now(): Date {
    return new Date();
  }

  /** Negative for the past. */
  inSeconds(seconds: number): Date {
    return new Date(this.now().getTime() + seconds * 1000);
  }

  today(): ServiceDate {
    return cairoDate(this.now());
  }
}
