import { registerRootComponent } from "expo";
import { App } from "./App";
import { defineBackgroundSync } from "./src/platform/backgroundSync";
import { holdSplash } from "./src/platform/systemChrome";
import { syncInBackground } from "./src/store/lifecycle";

holdSplash();
// The system may wake the app for this alone, with no screen mounted.
defineBackgroundSync(syncInBackground);
registerRootComponent(App);
