import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "jotai";
import type { Backup } from "@/libs/backup/format";
import { backupToJson, withUsedCategories } from "@/libs/backup/write";
import { budgetsIn } from "@/libs/categories/budgets";
import { dayOf } from "@/libs/days";
import { failAs } from "@/libs/errors";
import { createMoney } from "@/libs/money/money";
import { assertFileSize } from "@/libs/picked-file";
import type { OutgoingFile, OutgoingPdf } from "@/libs/ports";
import type { OnProgress } from "@/libs/progress";
import type { BudgetEvent, Expense } from "@/libs/records";
import { exportName } from "@/libs/share/file-name";
import { reportToHtml } from "@/libs/share/report";
import { expensesToCsv } from "@/libs/spreadsheet/write";
import { sortExpenses } from "@/libs/view/sort";
import { lockedAtom } from "@/state/lock";
import { expenseListQuery } from "@/state/queries";
import { endUndo } from "@/state/undo";
import { useServices } from "../app/use-services";
import {
  useCategoryBudgets,
  useDefaultSymbol,
  useLabelOf,
} from "../data/use-overview";
import { useExportLog } from "./use-export-log";

/** Each makes a file and hands it to the share sheet. */
type Exports = {
  database(): Promise<void>;
  /** Of one event, or with null of everything. */
  json(event: BudgetEvent | null, onProgress: OnProgress): Promise<void>;
  csv(event: BudgetEvent): Promise<void>;
  pdf(event: BudgetEvent): Promise<void>;
};

/** Never hands out a backup that could not be imported. */
function backupFile(
  name: string,
  mimeType: string,
  content: Uint8Array,
): OutgoingFile {
  assertFileSize(content.length, "backup");
  return { name, mimeType, content };
}

export function useExports(): Exports {
  const services = useServices();
  const { repository, databaseFile, files, clock, dayNames, locale } = services;
  const cache = useQueryClient();
  const defaultSymbol = useDefaultSymbol();
  const budgets = useCategoryBudgets();
  const labelOf = useLabelOf();
  const [, noteInLog] = useExportLog();
  const store = useStore();

  async function share(
    scope: Backup["scope"],
    make: (now: Date) => Promise<OutgoingFile | OutgoingPdf>,
  ): Promise<void> {
    // An Undo could not take a deletion back out of the file.
    endUndo(store);
    const file = await make(clock.now()).catch(failAs("share-failed"));
    // The share sheet must not open over a lock that came on meanwhile.
    if (store.get(lockedAtom)) return;
    await ("html" in file ? files.sharePdf(file) : files.share(file)).catch(
      failAs("share-failed"),
    );
    if (scope === "all") await noteInLog("exportedAt");
  }

  async function oldestFirst(event: BudgetEvent): Promise<Expense[]> {
    const { expenses } = await cache.fetchQuery(
      expenseListQuery(services, event.id),
    );
    return sortExpenses(
      expenses,
      { sortField: "date", sortDir: "asc" },
      locale.tag,
    );
  }

  return {
    database: () =>
      share("all", async (now) =>
        backupFile(
          exportName("db", now),
          "application/vnd.sqlite3",
          await databaseFile.exportCopy(),
        ),
      ),

    json(event, onProgress) {
      const scope = event ? "event" : "all";
      return share(scope, async (now) => {
        const records = await repository.records(event?.id);
        const json = await backupToJson(
          {
            exportedAt: now.toISOString(),
            currencySymbol: event?.currencySymbol ?? defaultSymbol,
            scope,
            ...(event ? withUsedCategories(records) : records),
          },
          onProgress,
        );
        return backupFile(
          exportName("json", now, event?.name),
          "application/json",
          json,
        );
      });
    },

    csv: (event) =>
      share("event", async (now) => ({
        name: exportName("csv", now, event.name),
        mimeType: "text/csv",
        content: new TextEncoder().encode(
          expensesToCsv(
            await oldestFirst(event),
            labelOf,
            createMoney(locale, event.currencySymbol),
          ),
        ),
      })),

    pdf: (event) =>
      share("event", async (now) => ({
        name: exportName("pdf", now, event.name),
        html: reportToHtml({
          event,
          expenses: await oldestFirst(event),
          budgets: budgetsIn(event.id, budgets),
          labelOf,
          money: createMoney(locale, event.currencySymbol),
          dayNames,
          today: dayOf(now),
        }),
      })),
  };
}
