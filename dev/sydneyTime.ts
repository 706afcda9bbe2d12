import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

const SYDNEY = 'Australia/Sydney';

/** Returns the clock offset that makes it `hour` o'clock today in Sydney. */
export function getOffsetToSydneyHourMs(hour: number): number {
  const today = dayjs().tz(SYDNEY).format('YYYY-MM-DD');
  return dayjs.tz(`${today} ${hour}:00`, SYDNEY).valueOf() - Date.now();
}
