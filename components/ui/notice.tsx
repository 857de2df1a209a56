import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Explanation } from "@/libs/errors";
import { Button } from "./button";
import { IconTile, type IconName } from "./icon";
import { layout, VStack } from "./layout";
import { Mark } from "./mark";
import { Text } from "./text";
import { SIZE, SPACE } from "./tokens";
import { useSmallPhone } from "./use-small-phone";

type Props = Explanation & {
  /** Takes the place of the app's mark. */
  icon?: IconName;
  action?: { label: string; onPress(): void };
};

/** An empty, error or not-found state, which says what to do next. */
export function Notice({ title, detail, icon, action }: Props): ReactNode {
  // On a short phone, the action matters more than the icon.
  const { short } = useSmallPhone();
  return (
    <VStack
      gap="gutter"
      style={[layout.centred, styles.notice, short && styles.tight]}
    >
      {icon ? !short && <IconTile name={icon} size={SIZE.fab} /> : <Mark />}
      <VStack style={styles.words}>
        <Text role="heading" type="title" centred>
          {title}
        </Text>
        {detail && (
          <Text tone="muted" centred>
            {detail}
          </Text>
        )}
      </VStack>
      {action && <Button {...action} />}
    </VStack>
  );
}

/** Stands in for data that is not there: nothing while it loads, and a way to retry if it failed. */
export function QueryFallback({
  query,
}: {
  query: { isError: boolean; refetch(): unknown };
}): ReactNode {
  if (!query.isError) return null;
  return (
    <Notice
      icon="alert-circle"
      title="Could not read your data"
      detail="Nothing was changed."
      action={{ label: "Try again", onPress: query.refetch }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, paddingVertical: SPACE.xxl },
  tight: { paddingVertical: SPACE.md },
  words: { width: "100%", maxWidth: 300 },
});
