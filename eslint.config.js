const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

/** Each part of the product, and the other parts that it may import. */
const LAYERS = {
  app: ["components", "hooks", "state", "libs"],
  components: ["hooks", "state", "libs"],
  hooks: ["state", "libs"],
  state: ["libs"],
  libs: [],
  db: ["libs"],
  device: ["db", "libs"],
  "root.tsx": ["components", "state", "libs"],
  "index.tsx": ["root.tsx", "device"],
};
const PLACES = [
  ...Object.keys(LAYERS),
  "dev",
  "test",
  "e2e",
  "bench",
  "scripts",
];
const PRODUCT = Object.keys(LAYERS).map((layer) =>
  layer.includes(".") ? layer : `${layer}/**/*.{ts,tsx}`,
);

const zones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: layer,
  from: PLACES.filter((place) => place !== layer && !allowed.includes(place)),
}));

const MISSING_FROM_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  ...["PluralRules", "RelativeTimeFormat", "Segmenter", "ListFormat"].map(
    (property) => ({ object: "Intl", property }),
  ),
];
const message = "This works in Node and Chromium, but not in Hermes.";

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "ios", "android", "test-results"] },
  expo,
  {
    rules: {
      curly: ["error", "multi-line"],
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc" },
          groups: [["builtin", "external"], "internal", "parent", "sibling"],
        },
      ],
    },
  },
  {
    files: [...PRODUCT, "dev/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-console": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: PRODUCT,
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Modal"],
          message: "iOS can fail to dismiss one. Use Sheet or Dialog.",
        },
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_FROM_HERMES.map((entry) => ({ ...entry, message })),
      ],
      "no-restricted-globals": [
        "error",
        ...["crypto", "Iterator", "document", "window"].map((name) => ({
          name,
          message,
        })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          // Iterator helpers, such as `map.values().filter(…)`.
          selector:
            "MemberExpression[property.name!='next'] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
          message,
        },
      ],
    },
  },
  {
    files: ["libs/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^@?(react|expo)", message: "libs/ is pure." }] },
      ],
    },
  },
  {
    files: [
      "**/__tests__/**",
      "{test,e2e,bench,scripts,plugins}/**",
      "**/*.config.js",
    ],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
