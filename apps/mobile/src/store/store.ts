import { configureStore } from "@reduxjs/toolkit";
import { notebookReducer } from "./notebookState";
import { serverApi } from "./serverApi";
import { sessionSlice } from "./session";
import { settingsSlice } from "./settings";

export const store = configureStore({
  reducer: {
    notebook: notebookReducer,
    server: serverApi.reducer,
    session: sessionSlice.reducer,
    settings: settingsSlice.reducer,
  },
  // Both checks walk the whole state, which holds thousands of records.
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }).concat(
      serverApi.middleware,
    ),
  devTools: false,
});

export type AppState = ReturnType<typeof store.getState>;
export type AppDispatch = typeof store.dispatch;
