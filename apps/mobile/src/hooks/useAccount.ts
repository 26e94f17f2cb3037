import type { Account } from "@deulpan/domain";
import { useAppNavigation } from "./useAppNavigation";
import { useAppSelector } from "./useAppStore";

/** Null for a guest. Still set when the session has expired. */
export function useAccount(): Account | null {
  return useAppSelector((state) => state.session.account);
}

/** Wraps an action that needs a live session: without one it leads to sign-in instead. */
export function useSignedInAction(): (action: () => unknown) => () => void {
  const navigation = useAppNavigation();
  const signedIn = useAppSelector((state) => state.session.token !== null);
  return (action) => () =>
    signedIn ? void action() : navigation.navigate("SignIn");
}
