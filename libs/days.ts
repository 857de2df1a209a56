import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { counted } from "./text/words";

/** A calendar day, "2027-06-12". It belongs to no time zone. */
export type Day = string;

/** The day that the device's calendar shows at a moment. */
export function dayOf(moment: Date): Day {
  return lightFormat(moment, "yyyy-MM-dd");
}

/** Noon, because no change to summer time skips it. */
export function localNoon(day: Day): Date {
  return parseISO(`${day}T12:00`);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(localNoon(day), days));
}

export function daysBetween(first: Day, last: Day): number {
  return differenceInCalendarDays(localNoon(last), localNoon(first));
}

/** "in 155 days", "today", "3 days ago". */
export function distanceTo(day: Day, today: Day): string {
  const days = daysBetween(today, day);
  const span = counted(Math.abs(days), "day");
  return (
    ["yesterday", "today", "tomorrow"][days + 1] ??
    (days > 0 ? `in ${span}` : `${span} ago`)
  );
}

export type DayNames = {
  /** "Jun 12, 2027" */
  plain(day: Day): string;

  /** "Jun 12" within this year, or else the plain name. */
  short(day: Day, today: Day): string;
  /** "Today", "Yesterday", or else the short name. */
  brief(day: Day, today: Day): string;
};

export function createDayNames(localeTag: string): DayNames {
  function naming(options: Intl.DateTimeFormatOptions): (day: Day) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (day) => {
      // A formatter keeps the zone that it was built in, so a traveller's would go stale.
      format ??= new Intl.DateTimeFormat(localeTag, {
        month: "short",
        day: "numeric",
        timeZone: "UTC",
        ...options,
      });
      return format.format(new Date(`${day}T12:00:00Z`));
    };
  }
  const plain = naming({ year: "numeric" });
  const withinYear = naming({});

  const short = (day: Day, today: Day): string =>
    day.slice(0, 4) === today.slice(0, 4) ? withinYear(day) : plain(day);

  return {
    plain,
    short,

    brief(day, today) {
      if (day === today) return "Today";
      return day === shiftDay(today, -1) ? "Yesterday" : short(day, today);
    },
  };
}
