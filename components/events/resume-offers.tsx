import { router } from "expo-router";
import { useAtom, useAtomValue, useStore } from "jotai";
import type { ReactNode } from "react";
import { useEvent, useEvents } from "@/hooks/data/use-overview";
import { routes } from "@/libs/routes";
import { dotted, quoted } from "@/libs/text/words";
import { draftsAtom, dropDraft, keepDraft } from "@/state/drafts";
import { stagedImportAtom } from "@/state/staged-import";
import { stagedSheetAtom } from "@/state/staged-sheet";
import { offerUndo } from "@/state/undo";
import { Banner } from "./banner";

type Props = {
  title: string;
  hint: string;
  href: string;
  onDiscard(): void;
  onRestore(): void;
};

function Offer({ title, hint, href, onDiscard, onRestore }: Props): ReactNode {
  const store = useStore();

  function discard(): void {
    onDiscard();
    offerUndo(store, { message: `Discarded ${quoted(hint)}`, undo: onRestore });
  }

  return (
    <Banner
      title={title}
      hint={hint}
      action={{ label: "Resume", onPress: () => router.navigate(href) }}
      dismiss={{ label: "Discard", onPress: discard }}
    />
  );
}

/** The forms and imports that were interrupted. */
export function ResumeOffers(): ReactNode {
  const store = useStore();
  const drafts = useAtomValue(draftsAtom);
  const [staged, setStaged] = useAtom(stagedImportAtom);
  const [sheet, setSheet] = useAtom(stagedSheetAtom);
  const sheetEvent = useEvent(sheet?.eventId);
  const hasEvents = useEvents().length > 0;
  const importOffer = {
    title: "Import",
    onDiscard: () => setStaged(null),
    onRestore: () => setStaged(staged),
  };

  return (
    <>
      {drafts.map((draft) => (
        <Offer
          key={draft.id}
          title={draft.title}
          hint={draft.subject.trim() || "Not saved yet"}
          href={routes.resuming(draft.href, draft.id)}
          onDiscard={() => dropDraft(store, draft.id)}
          onRestore={() => keepDraft(store, draft)}
        />
      ))}
      {sheet && Boolean(sheet.source || sheet.pasted || sheet.failure) && (
        <Offer
          title="Add from spreadsheet"
          hint={dotted(sheet.source?.name, sheetEvent?.name)}
          href={routes.spreadsheet(sheet.eventId)}
          onDiscard={() => setSheet(null)}
          onRestore={() => setSheet(sheet)}
        />
      )}
      {staged?.status === "ready" && (
        <Offer {...importOffer} hint={staged.file.name} href={routes.import} />
      )}
      {/* The empty list shows a refusal itself. */}
      {staged?.status === "refused" && hasEvents && (
        <Offer
          {...importOffer}
          hint="That file was not accepted"
          href={routes.settings}
        />
      )}
    </>
  );
}
