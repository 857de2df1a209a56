import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon";
import type { IconName } from "@/components/ui/icon-set";
import { layout, VStack } from "@/components/ui/layout";
import { Mark } from "@/components/ui/mark";
import { Text } from "@/components/ui/text";
import { SIZE, SPACE } from "@/components/ui/tokens";
import { useViewport } from "@/components/ui/viewport";
import type { Explanation } from "@/libs/errors";

type Props = Explanation & {
  /** Takes the place of the app's mark. */
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** Lesser actions. */
  children?: ReactNode;
};

/** An empty, error or not-found state, which says what to do next. */
export function Notice({
  title,
  detail,
  icon,
  action,
  children,
}: Props): ReactNode {
  // On a short phone, the action matters more than the icon.
  const { short } = useViewport();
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
      <VStack gap="xs" style={[layout.centred, styles.words]}>
        {action && <Button {...action} />}
        {children}
      </VStack>
    </VStack>
  );
}

/** Stands in for data that is not there: nothing while it loads, and a way to retry if it failed. */
export function QueryFallback({
  query,
}: {
  query: { error: unknown; refetch(): unknown };
}): ReactNode {
  if (!query.error) return null;
  return (
    <Notice
      icon="circle-alert"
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
