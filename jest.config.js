const transform = (platform) => ({
  "\\.[jt]sx?$": [
    "babel-jest",
    {
      presets: ["babel-preset-expo"],
      // Metro's `require.context`, with which the root finds the routes.
      plugins: ["require-context-hook"],
      caller: {
        name: "metro",
        bundler: "metro",
        platform,
        supportsReactCompiler: true,
      },
    },
  ],
});
const alias = { "^@/(.*)$": "<rootDir>/$1" };

/** Packages that ship as ES modules or as untranspiled source. */
const UNTRANSPILED = [
  "@?react-native",
  "@?expo",
  "uuid",
  "@shopify/flash-list",
  "sonner-native",
  "standard-navigation",
];

const rules = {
  displayName: "rules",
  testMatch: ["<rootDir>/{libs,db}/**/*.test.ts", "<rootDir>/test/*.test.ts"],
  transform: transform("ios"),
  moduleNameMapper: alias,
  setupFiles: ["<rootDir>/test/setup/seeded-properties.ts"],
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/{device,test/screens}/**/*.test.{ts,tsx}"],
  transform: transform(platform),
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
  moduleNameMapper: {
    ...alias,
    // Its build for React Native is in .mjs files, which Jest will not load.
    "^lucide-react-native/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/$1.js",
  },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  // A toast must not expire because the machine is slow.
  fakeTimers: { enableGlobally: true },
  setupFilesAfterEnv: ["<rootDir>/test/setup/native-libraries.ts"],
});

module.exports = {
  projects: [rules, phone("ios"), phone("android")],
  // With an empty cache, the first screen test also compiles every route.
  testTimeout: 300_000,
};
