import { parse } from "date-fns/parse";
import { subBusinessDays } from "date-fns/subBusinessDays";
import { subDays } from "date-fns/subDays";

/** No sample event on day 0 is later than this hour. */
const LATEST_EVENT_HOUR = 10;

/** At most 19 working days ago: a sign-in that is idle for 30 days expires. */
export type SampleTime = readonly [
  workingDaysAgo: number,
  localTime: `${string}:${string}`,
];

/** Early in the day, day 0 is yesterday, so that no event lies in the future. */
export function resolveSampleTime(
  [workingDaysAgo, localTime]: SampleTime,
  now: Date,
): Date {
  const latestDay = now.getHours() < LATEST_EVENT_HOUR ? subDays(now, 1) : now;
  return parse(localTime, "HH:mm", subBusinessDays(latestDay, workingDaysAgo));
}
