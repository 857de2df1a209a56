import { useStore } from "jotai";
import { assertFileSize } from "@/libs/backup/format";
import { backupToJson, recordsOfEvent } from "@/libs/backup/write";
import { dayOf } from "@/libs/days";
import { failAs } from "@/libs/errors";
import type { OutgoingFile, OutgoingPdf } from "@/libs/ports";
import type { OnProgress } from "@/libs/progress";
import type { BudgetEvent, Expense } from "@/libs/records";
import { expensesToCsv } from "@/libs/share/csv";
import { exportName } from "@/libs/share/file-name";
import { reportToHtml } from "@/libs/share/report";
import { sortExpenses } from "@/libs/view/sort";
import { lockedAtom } from "@/state/lock";
import { endUndo } from "@/state/undo";
import { useServices } from "../app/use-services";
import { useLabelOf, useMoney } from "../data/use-overview";

/** Each makes a file and hands it to the share sheet. */
type Exports = {
  database(): Promise<void>;
  /** Of one event, or with null of everything. */
  json(event: BudgetEvent | null, onProgress: OnProgress): Promise<void>;
  csv(event: BudgetEvent): Promise<void>;
  pdf(event: BudgetEvent): Promise<void>;
};

export function useExports(): Exports {
  const { repository, databaseFile, files, clock, dayNames, locale } =
    useServices();
  const money = useMoney();
  const labelOf = useLabelOf();
  const store = useStore();

  async function handOver(file: OutgoingFile | OutgoingPdf): Promise<void> {
    // The share sheet must not open over a lock that came on meanwhile.
    if (store.get(lockedAtom)) return;
    await ("html" in file ? files.sharePdf(file) : files.share(file));
  }

  function share(
    make: (now: Date) => Promise<OutgoingFile | OutgoingPdf>,
  ): Promise<void> {
    // An Undo could not take a deletion back out of the file.
    endUndo(store);
    return make(clock.now()).then(handOver).catch(failAs("share-failed"));
  }

  async function oldestFirst(event: BudgetEvent): Promise<readonly Expense[]> {
    const expenses = await repository.expensesOf(event.id);
    return sortExpenses(
      expenses,
      { sortField: "date", sortDir: "asc" },
      locale.tag,
    );
  }

  return {
    database: () =>
      share(async (now) => ({
        name: exportName("db", now),
        mimeType: "application/vnd.sqlite3",
        content: await databaseFile.exportCopy(),
      })),

    json: (event, onProgress) =>
      share(async (now) => {
        const all = await repository.records();
        const records = event ? recordsOfEvent(all, event.id) : all;
        const header = {
          exportedAt: now.toISOString(),
          currencySymbol: money.symbol,
        };
        const json = await backupToJson(
          { ...header, ...records, scope: event ? "event" : "all" },
          onProgress,
        );
        const content = new TextEncoder().encode(json);
        // Never hand out a backup that could not be imported.
        assertFileSize(content.length);
        return {
          name: exportName("json", now, event?.name),
          mimeType: "application/json",
          content,
        };
      }),

    csv: (event) =>
      share(async (now) => ({
        name: exportName("csv", now, event.name),
        mimeType: "text/csv",
        content: new TextEncoder().encode(
          expensesToCsv(await oldestFirst(event), labelOf),
        ),
      })),

    pdf: (event) =>
      share(async (now) => ({
        name: exportName("pdf", now, event.name),
        html: reportToHtml({
          event,
          expenses: await oldestFirst(event),
          labelOf,
          money,
          dayNames,
          today: dayOf(now),
        }),
      })),
  };
}
