import { readdirSync } from "node:fs";

/** An address for each file in `app/`, and for the router's own pages. */
export function everyRoute(eventId) {
  const files = readdirSync("app", { recursive: true }).filter((file) =>
    /(?<!_layout)\.tsx$/.test(file),
  );
  const paths = files.map((file) =>
    file
      .replaceAll("\\", "/")
      .replace(/\(\w+\)\/|\/?index\.tsx|\.tsx/g, "")
      .replace(/\[.+\]/, eventId),
  );
  return [...paths, "_sitemap"].map((path) => `/${path}?eventId=${eventId}`);
}
