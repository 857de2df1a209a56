import {
  createDayNames,
  dayOf,
  distanceTo,
  localNoon,
  shiftDay,
} from "../days";
import { stampAfter } from "../instants";

it("reads the day from the local calendar", () => {
  expect(dayOf(new Date(2027, 3, 3, 0, 1))).toBe("2027-04-03");
  expect(dayOf(new Date(2027, 3, 3, 23, 59))).toBe("2027-04-03");
  expect(localNoon("2027-08-01")).toEqual(new Date(2027, 7, 1, 12));
  expect(shiftDay("2028-03-01", -1)).toBe("2028-02-29");
});

it.each([
  ["2027-06-12", "in 155 days", "Jun 12"],
  ["2027-01-09", "tomorrow", "Jan 9"],
  ["2027-01-08", "today", "Today"],
  ["2027-01-07", "yesterday", "Yesterday"],
  ["2026-12-18", "21 days ago", "Dec 18, 2026"],
])("on 8 January 2027, %s is %s and is called %s", (day, distance, name) => {
  expect(distanceTo(day, "2027-01-08")).toBe(distance);
  expect(createDayNames("en-US").brief(day, "2027-01-08")).toBe(name);
});

it("names days in the device's language", () => {
  expect(createDayNames("de-DE").plain("2027-06-12")).toBe("12. Juni 2027");
});

it.each([
  ["2027-01-01T00:00:00.000Z", "2027-01-08T12:00:00.000Z"],
  ["2030-01-01T00:00:00.000Z", "2030-01-01T00:00:00.001Z"],
  ["9999-12-31T23:59:59.999Z", "9999-12-31T23:59:59.999Z"],
])("stamps a change after %s with %s", (last, stamp) => {
  expect(stampAfter(last, new Date("2027-01-08T12:00:00Z"))).toBe(stamp);
});
