import "react-native";

declare module "react-native" {
  interface ViewProps {
    /** A view hears a hardware keyboard in a browser. React Native's types leave this out. */
    onKeyDown?(event: NativeSyntheticEvent<{ key: string }>): void;
  }
}
