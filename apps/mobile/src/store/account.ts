import { accountSchema, type Account, type Session } from "@deulpan/domain";
import { storageKeys } from "../constants";
import { imageCache } from "../platform/imageCache";
import { secureToken } from "../platform/secureToken";
import { storage } from "../platform/storage";
import { api } from "./api";
import { closeNotebook, currentNotebook, openNotebookOf } from "./notebook";
import { serverApi } from "./serverApi";
import { sessionChanged, signedOut } from "./session";
import { store } from "./store";
import { clearStoredCaches, readStored, writeStored } from "./storedValue";

export async function restoreSession(): Promise<void> {
  const account = await readStored(storageKeys.account, accountSchema);
  if (!account) return;
  store.dispatch(sessionChanged({ account }));
  await restoreToken();
  await openNotebookOf(account);
}

/** A locked keychain is no sign-out: the account stays, and the next wake reads it again. */
export async function restoreToken(): Promise<void> {
  const token = await secureToken.read().catch(() => null);
  const session = store.getState().session;
  if (token && session.account && !session.token)
    store.dispatch(sessionChanged({ token }));
}

export async function beginSession({ token, user }: Session): Promise<void> {
  const previous = store.getState().session.account;
  if (previous && previous.id !== user.id) await leaveAccount("signOut");

  await secureToken.write(token);
  await writeStored(storageKeys.account, user);
  if (!currentNotebook()) await openNotebookOf(user);
  store.dispatch(sessionChanged({ account: user, token }));
  store.dispatch(serverApi.util.resetApiState());
  void currentNotebook()?.syncNow();
}

export async function keepAccount(account: Account): Promise<void> {
  store.dispatch(sessionChanged({ account }));
  await writeStored(storageKeys.account, account);
}

export async function signOut(): Promise<void> {
  // Signing out works with no signal too: the phone forgets the token either way.
  api.auth.signOut().catch(() => undefined);
  await leaveAccount("signOut");
}

export async function deleteAccount(): Promise<void> {
  await api.me.remove();
  await leaveAccount("erase");
}

async function leaveAccount(reason: "signOut" | "erase"): Promise<void> {
  await secureToken.clear();
  await storage.remove(storageKeys.account);
  store.dispatch(signedOut());
  store.dispatch(serverApi.util.resetApiState());
  await Promise.all([
    closeNotebook(reason),
    clearStoredCaches(),
    imageCache.clear(),
  ]);
}
