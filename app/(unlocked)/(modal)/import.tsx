import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { ImportPreview } from "@/components/backup/import-preview";
import { NotFound } from "@/components/ui/not-found";
import { Unloaded } from "@/components/ui/notice";
import { stagedImportAtom } from "@/hooks/atoms";
import { useDeviceRecords } from "@/hooks/use-import-plans";
import { useLastKnown } from "@/hooks/use-record";
import { useDropImportOnLeave } from "@/hooks/use-stage-import";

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
    <ImportPreview staged={staged} device={device.data} />
  ) : (
    <Unloaded query={device} />
  );
}
