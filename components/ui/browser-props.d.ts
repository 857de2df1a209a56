import "react-native";

// What a view also takes in a browser. React Native's types leave these out.
declare module "react-native" {
  interface ViewProps {
    onKeyDown?(event: NativeSyntheticEvent<{ key: string }>): void;
    /** Takes no focus and no clicks. */
    inert?: boolean;
  }
}
