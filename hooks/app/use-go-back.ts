import { router, useNavigation } from "expo-router";
import { routes } from "@/libs/routes";

/** Leaves this screen. Does nothing once it is left, so a double tap goes back one step. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(routes.events);
  };
}
