import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/test/**", "**/*.test.{ts,tsx}", "e2e/**"];

/** Imports run one way: nothing in `target` may import from `from`. */
const layers = [
  { target: "core", from: ["client", "server"] },
  { target: "client", from: ["server"] },
  { target: "server", from: ["client"] },
  { target: ["client/components", "client/hooks"], from: ["client/app"] },
  {
    target: ["client/src/store", "client/src/services", "client/src/i18n", "client/constants"],
    from: ["client/app", "client/components", "client/hooks"],
  },
  {
    target: ["server/src/services", "server/src/middleware", "server/src/lib"],
    from: ["server/src/routes"],
  },
  { target: "server/src/routes", from: ["server/src/generated"] },
];

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "client/{ios,android}/",
    "server/src/generated/",
    "{data,gallery,test-results,playwright-report}/",
  ]),
  expo,
  {
    settings: {
      react: { version: "19" },
      "import/ignore": ["node_modules"],
      "import/resolver": { typescript: { project: `${import.meta.dirname}/client/tsconfig.json` } },
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // The compiler checks these, and far more quickly.
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|ttf|wav)$"] }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: layers }],
    },
  },
  {
    files: ["core/src/**"],
    rules: {
      "import/no-nodejs-modules": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now'], MemberExpression[object.name='Math'][property.name='random']",
          message: "Core has no clock or randomness of its own: take the value as an argument.",
        },
      ],
    },
  },
  {
    files: ["{client,core}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        { name: "date-fns", message: "Import date-fns/<function>, to keep the bundle small." },
        { name: "@expo/vector-icons", message: "Import @expo/vector-icons/Feather." },
        { name: "react-native", importNames: ["Alert"], message: "Use the confirm dialog." },
      ],
    },
  },
  {
    // Playwright's fixtures call a function named `use`, which is not React's.
    ignores: ["client/**"],
    rules: Object.fromEntries(
      expo
        .flatMap((config) => Object.keys(config.rules ?? {}))
        .filter((rule) => rule.startsWith("react") || rule.startsWith("expo/"))
        .map((rule) => [rule, "off"]),
    ),
  },
  {
    // Jest's module factories cannot use imports.
    files: ["client/test/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
