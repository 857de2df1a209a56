import { router } from "expo-router";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { IconButton, TextButton } from "@/components/ui/button";
import { HStack, VStack } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
import { RADIUS, SPACE } from "@/components/ui/tokens";
import { routes } from "@/libs/routes";
import { draftsAtom, stagedImportAtom } from "@/state/atoms";

type Props = { title: string; hint: string; href: string; onDiscard(): void };

function Offer({ title, hint, href, onDiscard }: Props): ReactNode {
  const styles = useStyles();
  return (
    <HStack wrap spread gap="xs" style={styles.offer}>
      <VStack gap="hair" style={styles.words}>
        <Text type="strong">{title}</Text>
        <Text type="caption" tone="muted" numberOfLines={2}>
          {hint}
        </Text>
      </VStack>
      <TextButton
        bold
        label="Resume"
        accessibilityHint={title}
        onPress={() => router.navigate(href)}
      />
      <IconButton
        bare
        icon="x"
        label="Discard"
        accessibilityHint={title}
        onPress={onDiscard}
      />
    </HStack>
  );
}

/** The forms and the import that the lock interrupted. */
export function ResumeOffers(): ReactNode {
  const [drafts, setDrafts] = useAtom(draftsAtom);
  const [staged, setStaged] = useAtom(stagedImportAtom);
  const importOffer = { title: "Import", onDiscard: () => setStaged(null) };

  return (
    <>
      {drafts.map(({ href, title }) => (
        <Offer
          key={href}
          title={title}
          hint="Not saved yet"
          href={href}
          onDiscard={() =>
            setDrafts(drafts.filter((draft) => draft.href !== href))
          }
        />
      ))}
      {staged?.status === "ready" && (
        <Offer {...importOffer} hint={staged.file.name} href={routes.import} />
      )}
      {staged?.status === "refused" && (
        <Offer
          {...importOffer}
          hint="That file was not accepted"
          href={routes.settings}
        />
      )}
    </>
  );
}

const useStyles = themed(({ accentTint }) => ({
  words: { flexGrow: 1, flexBasis: "50%" },
  offer: {
    marginBottom: SPACE.md,
    padding: SPACE.sm,
    paddingLeft: SPACE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: accentTint,
  },
}));
