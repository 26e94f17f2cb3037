import { useTranslation } from "react-i18next";
import { useSignIn } from "../../hooks/account/useSignIn";
import { api } from "../../store/api";
import { Button } from "../base";
import { InlineError, Notice } from "../feedback";
import { ScrollPage } from "../layout";

type OpenedLinkProps = { token: string; onGiveUp: () => void };

/** A tap spends the mailed link, so that a mail scanner's visit cannot. */
export function OpenedLink({ token, onGiveUp }: OpenedLinkProps) {
  const { t } = useTranslation();
  const { enter, busy, error } = useSignIn();
  return (
    <ScrollPage padded>
      <Notice icon="mail-open-outline" message={t("account.linkOpened")} />
      <InlineError message={error} />
      <Button
        label={t("account.useLink")}
        busy={busy}
        onPress={() => enter(() => api.auth.redeemLink(token))}
      />
      <Button
        kind="outlined"
        label={t("account.signInOtherwise")}
        onPress={onGiveUp}
      />
    </ScrollPage>
  );
}
