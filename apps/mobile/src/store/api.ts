import { createApiClient, type ApiClient } from "@deulpan/api-client";
import { secureToken } from "../platform/secureToken";
import { serverAddress } from "../platform/serverAddress";
import { sendFile } from "../platform/upload";
import { serverApi, serverTags } from "./serverApi";
import { sessionChanged } from "./session";
import { store } from "./store";

function forgetToken(token: string): void {
  if (store.getState().session.token !== token) return;
  store.dispatch(sessionChanged({ token: null }));
  // Left in the keychain, it is only refused once more.
  secureToken.clear().catch(() => undefined);
  // What was refused for the dead token can be read without one.
  store.dispatch(serverApi.util.invalidateTags([...serverTags]));
}

function connect(getToken: () => string | null): ApiClient {
  return createApiClient({
    baseUrl: serverAddress,
    sendFile,
    getToken,
    onSessionExpired: forgetToken,
  });
}

/** Speaks for whoever is signed in now. */
export const api = connect(() => store.getState().session.token);

/** Speaks for nobody, so that a dead token is no obstacle. */
export const guestApi = connect(() => null);

/** Speaks for one account only, so that its late requests never carry the next account's token. */
export function apiFor(accountId: string): ApiClient {
  return connect(() => {
    const { account, token } = store.getState().session;
    return account?.id === accountId ? token : null;
  });
}
