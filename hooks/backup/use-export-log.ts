import { useQuery, useQueryClient } from "@tanstack/react-query";
import { EXPORT_LOG_KEY, type ExportLog } from "@/libs/backup/export-log";
import { exportLogQuery } from "@/state/queries";
import { useServices } from "../app/use-services";

/** The log, once it is read, and a way to note the present moment in it. */
export function useExportLog(): [
  ExportLog | undefined,
  (entry: keyof ExportLog) => Promise<void>,
] {
  const services = useServices();
  const { preferences, clock, logError } = services;
  const cache = useQueryClient();
  const query = exportLogQuery(services);

  async function note(entry: keyof ExportLog): Promise<void> {
    const log = {
      ...(await cache.ensureQueryData(query)),
      [entry]: clock.now().toISOString(),
    };
    cache.setQueryData(query.queryKey, log);
    await preferences
      .setItem(EXPORT_LOG_KEY, JSON.stringify(log))
      .catch(logError);
  }

  return [useQuery(query).data, note];
}
