import { Navigation } from "./src/navigation";
import { AppProviders, StartupGate } from "./src/providers";

export function App() {
  return (
    <AppProviders>
      <StartupGate>
        <Navigation />
      </StartupGate>
    </AppProviders>
  );
}
