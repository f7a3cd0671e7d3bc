import { addMilliseconds, milliseconds } from 'date-fns';
import { Clock } from '../../src/common/clock.js';

const START_TIME = '2027-01-10T06:00:00.000Z';

/** Stands still until a test sets or advances it. */
export class TestClock extends Clock {
  private time = new Date(START_TIME);

  now() {
    return this.time;
  }

  setTime(time = START_TIME) {
    this.time = new Date(time);
  }

  /** `duration` is a date-fns duration, such as `{ minutes: 10 }`. */
  advanceTime(duration) {
    this.time = addMilliseconds(this.time, milliseconds(duration));
  }
}
