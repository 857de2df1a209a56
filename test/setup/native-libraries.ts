// Stands in for the native half of libraries. The app's own modules are never mocked.
import { configure } from "@testing-library/react-native";
import registerRequireContext from "babel-plugin-require-context-hook/register";

registerRequireContext();
configure({ asyncUtilTimeout: 5_000 });

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-quick-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-sqlite", () => jest.requireActual("./expo-sqlite"));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(60),
  };
});

// A build embeds the app's config, where the router finds its scheme and options.
jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const { expo } = jest.requireActual("@/app.json");
  const [, router] = expo.plugins.find(([name]) => name === "expo-router");
  return {
    ...actual,
    __esModule: true,
    default: {
      ...actual.default,
      executionEnvironment: "bare",
      expoConfig: { ...expo, extra: { router } },
    },
  };
});
