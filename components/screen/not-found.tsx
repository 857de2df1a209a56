import { router } from "expo-router";
import type { ReactNode } from "react";
import { routes } from "@/libs/routes";
import { Notice } from "./notice";
import { Screen, ScreenBody } from "./screen";

export function NotFound({
  what,
  detail = "It may have been deleted.",
}: {
  what: string;
  detail?: string;
}): ReactNode {
  return (
    <Screen>
      <ScreenBody>
        <Notice
          title={`${what} not found`}
          detail={detail}
          action={{
            label: "Go to Events",
            onPress: () => router.dismissTo(routes.events),
          }}
        />
      </ScreenBody>
    </Screen>
  );
}
