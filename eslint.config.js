import js from "@eslint/js";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import typescript from "typescript-eslint";

const deviceModules = [
  "expo-*",
  "!expo-image",
  "@react-native-async-storage/*",
  "@react-native-community/*",
  "react-native-maps",
  "react-native-map-clustering",
  "react-native-avoid-softinput",
  "idb-keyval",
];

function forbidImports(files, group, message, ignores = []) {
  return {
    files,
    ignores: ["**/test/**", ...ignores],
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ group, message }] }],
    },
  };
}

export default typescript.config(
  { ignores: ["**/dist/**", "**/generated/**", "**/.expo/**", "data/**"] },
  js.configs.recommended,
  typescript.configs.recommended,
  { files: ["**/*.{js,mjs,cjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "19.1" } },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "react/jsx-key": "error",
      "react/function-component-definition": [
        "error",
        { namedComponents: "function-declaration" },
      ],
    },
  },
  {
    // Jest's mock factories and Expo's config plugins are CommonJS.
    files: ["apps/mobile/**/test/**", "apps/mobile/**/*.js"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  forbidImports(
    ["packages/domain/**"],
    ["@deulpan/*"],
    "domain is the lowest layer.",
  ),
  forbidImports(
    ["packages/{api-client,regions}/**"],
    ["@deulpan/*", "!@deulpan/domain"],
    "This package sits directly on domain.",
  ),
  forbidImports(
    ["packages/sync/**"],
    ["react*", "expo*", "node:*"],
    "The device is passed in.",
  ),
  forbidImports(
    ["apps/mobile/src/**"],
    deviceModules,
    "Only platform/ imports device modules.",
    ["apps/mobile/src/platform/**"],
  ),
);
