import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Deulpan",
  slug: "deulpan",
  scheme: "deulpan",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  experiments: { baseUrl: "/app" },
};

export default config;
