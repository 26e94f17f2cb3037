import { AppState, type AppStateStatus } from "react-native";

/** Drives the preset's mock of AppState, which only notes who listens. */
export const foreground = {
  change(state: AppStateStatus) {
    AppState.currentState = state;
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    calls.forEach(([, listener], i) => {
      if (results[i].value.remove.mock.calls.length === 0) listener(state);
    });
  },
  reset: () => void (AppState.currentState = "active"),
};
