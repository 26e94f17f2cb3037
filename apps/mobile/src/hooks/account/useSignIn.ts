import type { MagicLinkRequest, Session } from "@deulpan/domain";
import { useState } from "react";
import { beginSession } from "../../store/account";
import { api } from "../../store/api";
import { changeSettings } from "../../store/preferences";
import { useAction } from "../useAction";
import { useAppNavigation } from "../useAppNavigation";

/** The ways into an account, sharing one busy state and one inline refusal. */
export function useSignIn() {
  const navigation = useAppNavigation();
  const [linkSentTo, setLinkSentTo] = useState<string | null>(null);
  const { run, busy, error } = useAction((attempt: () => Promise<void>) => {
    setLinkSentTo(null);
    return attempt();
  });

  return {
    busy,
    error,
    linkSentTo,
    enter: (getSession: () => Promise<Session>) =>
      run(async () => {
        await beginSession(await getSession());
        await changeSettings({ welcomed: true });
        navigation.popTo("Tabs", { screen: "Home" });
      }),
    requestLink: (request: MagicLinkRequest) =>
      run(async () => {
        await api.auth.requestLink(request);
        setLinkSentTo(request.email.trim());
      }),
  };
}
