import type { ReactNode } from "react";
import { Figure } from "@/components/ui/figure";
import { IconTile } from "@/components/ui/icon";
import { HStack, layout, VStack } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { themed } from "@/components/ui/theme";
import { RADIUS, SPACE } from "@/components/ui/tokens";
import { useServices } from "@/hooks/app/use-services";
import type { BackupFile } from "@/libs/backup/format";
import { dayOf } from "@/libs/days";
import { counted, dotted, formatCount, nounFor } from "@/libs/text/words";

/** On the narrowest phone. */
const COUNT_ROOM = 74;

export function FileSummary({
  file: { name, kind, backup },
}: {
  file: BackupFile;
}): ReactNode {
  const { dayNames } = useServices();
  const styles = useStyles();
  const counts = {
    event: backup.events.length,
    expense: backup.expenses.length,
    category: backup.categories.length,
  };
  const exported =
    backup.exportedAt &&
    `Exported ${dayNames.plain(dayOf(new Date(backup.exportedAt)))}`;

  return (
    <>
      <HStack gap="md">
        <IconTile name={kind === "db" ? "database" : "file-text"} />
        <VStack fill gap="hair">
          <Text type="strong">{name}</Text>
          <Text type="caption" tone="muted">
            {dotted(
              backup.scope === "event" ? "Shared event" : "Full backup",
              exported,
            )}
          </Text>
        </VStack>
      </HStack>
      <HStack>
        {Object.entries(counts).map(([noun, count]) => (
          <VStack
            key={noun}
            fill
            accessible
            role="group"
            aria-label={counted(count, noun)}
            gap="hair"
            style={[layout.centred, styles.count]}
          >
            <Figure type="cardFigure" room={COUNT_ROOM}>
              {formatCount(count)}
            </Figure>
            <Figure type="caption" tone="muted" room={COUNT_ROOM}>
              {nounFor(count, noun)}
            </Figure>
          </VStack>
        ))}
      </HStack>
    </>
  );
}

const useStyles = themed(({ field }) => ({
  count: {
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: field,
  },
}));
