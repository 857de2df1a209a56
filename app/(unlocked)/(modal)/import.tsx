import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { ImportPreview } from "@/components/backup/import-preview";
import { NotFound } from "@/components/screen/not-found";
import { QueryFallback } from "@/components/screen/notice";
import { useDeviceRecords } from "@/hooks/backup/use-import-plans";
import { useDropImportOnLeave } from "@/hooks/backup/use-stage-import";
import { useLastKnown } from "@/hooks/data/use-record";
import { stagedImportAtom } from "@/state/staged-import";

export default function ImportRoute(): ReactNode {
  const current = useAtomValue(stagedImportAtom);
  const staged = useLastKnown(
    current?.status === "ready" ? current : undefined,
  );
  const device = useDeviceRecords();
  useDropImportOnLeave("ready");

  if (!staged) {
    return (
      <NotFound
        what="File"
        detail="Pick it again with Import file, in Settings."
      />
    );
  }
  return device.data ? (
    <ImportPreview staged={staged} records={device.data} />
  ) : (
    <QueryFallback query={device} />
  );
}
