export type Explanation = { title: string; detail?: string };

const WORDING = {
  "cannot-open": {
    title: "Bunting could not open its data",
    detail:
      "Nothing was changed. Free some storage or restart the device, then try again.",
  },
  "upgrade-failed": {
    title: "Bunting could not upgrade its data",
    detail: "Nothing was changed. Free some storage, then try again.",
  },
  "data-too-new": {
    title: "Your data is from a newer version",
    detail: "Nothing was changed. Update Bunting to open it.",
  },
  "write-failed": { title: "Could not save — device storage may be full" },
  "write-refused": {
    title: "Could not save",
    detail:
      "Something that it belongs to has been changed or deleted. Nothing was saved.",
  },
  "too-many": {
    title: "That is more than Bunting holds",
    detail: "This would go past that limit, so nothing was changed.",
  },
  "file-too-large": {
    title: "File is too large",
  },
  "not-a-spreadsheet": {
    title: "Bunting cannot read this sheet",
    detail:
      "Copy its cells and paste them here, or save it as “CSV UTF-8” and choose that file.",
  },
  "no-table": {
    title: "No table of expenses was found",
    detail:
      "Each row needs a name and an amount in cells of their own. Paste the cells from your sheet, or save it as “CSV UTF-8”.",
  },
  "file-unreadable": {
    title: "File could not be read",
    detail: "Save a copy on this device, then pick that copy.",
  },
  "not-a-backup": {
    title: "File is not a backup from this app",
    detail: "Pick a .json or .db file that Bunting exported.",
  },
  "backup-too-new": {
    title: "Backup is from a newer version",
    detail: "Update Bunting, then import it again.",
  },
  "backup-damaged": { title: "Backup is damaged" },
  "bad-record": { title: "Backup has an entry that is not valid" },
  "share-failed": {
    title: "Could not share the file",
    detail: "Device storage may be full. Free some space and try again.",
  },
  unexpected: { title: "Something went wrong", detail: "Please try again." },
} satisfies Record<string, Explanation>;

export type Problem = keyof typeof WORDING;

export class AppError extends Error {
  readonly problem: Problem;
  readonly explanation: Explanation;

  constructor(
    problem: Problem,
    {
      title = WORDING[problem].title,
      detail,
      cause,
    }: Partial<Explanation> & { cause?: unknown } = {},
  ) {
    super(title, { cause });
    this.problem = problem;
    this.explanation = {
      ...WORDING[problem],
      title,
      ...(detail && { detail }),
    };
  }
}

/** A `catch` handler that names an unknown failure, and lets a named one through. */
export function failAs(
  problem: Problem,
  detail?: string,
): (cause: unknown) => never {
  return (cause) => {
    throw cause instanceof AppError
      ? cause
      : new AppError(problem, { detail, cause });
  };
}

export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

/** What to tell a person about an error. A raw error never reaches a screen. */
export function explain(error: unknown): Explanation {
  return error instanceof AppError ? error.explanation : WORDING.unexpected;
}
