import { defineConfig } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import globals from "globals";
import tseslint from "typescript-eslint";

const APP = "apps/mobile";
const TEST_FILES = ["**/*.test.{ts,tsx}", `${APP}/test/**`, "e2e/**"];
const SHARED_DIRECTORIES = ["api", "design-system", "format", "geo", "platform", "storage", "time"];

function resolveSourcePaths(names) {
  return names.map((name) => `${APP}/src/${name}`);
}

function forbidImports(importers, modules, except = []) {
  return { target: resolveSourcePaths(importers), from: resolveSourcePaths(modules), except };
}

const IMPORT_ZONES = [
  { target: [`${APP}/src`, `${APP}/index.ts`], from: [`${APP}/dev`, `${APP}/test`, `${APP}/bench`] },
  forbidImports(SHARED_DIRECTORIES, ["features", "navigation", "sync"]),
  forbidImports(["features"], ["sync"]),
  forbidImports(["features"], ["navigation"], ["./routeParams.ts"]),
  forbidImports(["features/profile"], ["features"], ["./profile"]),
  forbidImports(["features/schedule"], ["features"], ["./schedule", "./profile"]),
];

export default defineConfig(
  { ignores: ["services", "**/dist", "**/.expo", `${APP}/src/api/schema.d.ts`] },
  expoConfig,
  {
    rules: {
      "import/no-duplicates": ["error", { "prefer-inline": true }],
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // tsc and the test runners report these, and the rules parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "react/no-unescaped-entities": "off",
    },
  },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: {
      parser: tseslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      // `require` defers the evaluation of bundled data and of modules that exist on one platform only.
      "@typescript-eslint/no-require-imports": [
        "error",
        { allow: ["\\.json$", "/androidAdapters$", "/createDevServices$"] },
      ],
    },
  },
  { files: TEST_FILES, rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: [`${APP}/src/**/*.{ts,tsx}`, `${APP}/index.ts`],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
      "no-console": "error",
      "no-restricted-globals": ["error", { name: "__DEV__", message: "Hand a stand-in in from dev/." }],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "groupBy", "RelativeTimeFormat", "ListFormat", "PluralRules"].map((property) => ({
          property,
          message: "Hermes does not implement it.",
        })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!='next']",
          message: "Hermes does not implement iterator helpers. Spread the iterator into an array.",
        },
        {
          selector: "MemberExpression[object.callee.property.name='matchAll']",
          message: "Hermes does not implement iterator helpers. Spread the iterator into an array.",
        },
      ],
    },
  },
);
