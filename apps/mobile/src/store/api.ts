import { createApiClient, type ApiClient } from "@deulpan/api-client";
import { serverAddress } from "../platform/serverAddress";
import { sendFile } from "../platform/upload";
import { sessionChanged } from "./session";
import { store } from "./store";

function connect(getToken: () => string | null): ApiClient {
  return createApiClient({
    baseUrl: serverAddress,
    sendFile,
    getToken,
    onSessionExpired(token) {
      if (store.getState().session.token === token)
        store.dispatch(sessionChanged({ token: null }));
    },
  });
}

/** Speaks for whoever is signed in now. */
export const api = connect(() => store.getState().session.token);

/** Speaks for one account only, so that its late requests never carry the next account's token. */
export function apiFor(accountId: string): ApiClient {
  return connect(() => {
    const { account, token } = store.getState().session;
    return account?.id === accountId ? token : null;
  });
}
