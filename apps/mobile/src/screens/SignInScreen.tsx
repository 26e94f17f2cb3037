import { signInSchema } from "@deulpan/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  EmailField,
  LinkRequest,
  OpenedLink,
  PasswordField,
} from "../components/account";
import { Button, Text } from "../components/base";
import { InlineError } from "../components/feedback";
import { ScrollPage, Separator } from "../components/layout";
import type { ScreenProps } from "../constants";
import { useAppSelector } from "../hooks";
import { useSignIn } from "../hooks/account/useSignIn";
import { api } from "../store/api";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const session = useAppSelector((state) => state.session);
  const { enter, requestLink, linkSentTo, busy, error } = useSignIn();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: session.account?.contactEmail ?? "", password: "" },
  });
  const token = route.params?.token;

  const submit = form.handleSubmit((values) =>
    enter(() => api.auth.signIn(values)),
  );

  async function sendLink(): Promise<void> {
    form.clearErrors();
    if (await form.trigger("email"))
      await requestLink({ email: form.getValues("email") });
  }

  if (token)
    return (
      <OpenedLink token={token} onGiveUp={() => navigation.replace("SignIn")} />
    );

  return (
    <ScrollPage padded>
      {session.account && !session.token && <Text>{t("account.expired")}</Text>}
      <EmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        required
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      <InlineError message={error} />
      <Button label={t("screens.SignIn")} busy={busy} onPress={submit} />
      <LinkRequest
        hint={t("account.signInLinkHint")}
        sent={linkSentTo && t("account.signInLinkSent", { email: linkSentTo })}
        disabled={busy}
        onPress={sendLink}
      />
      <Separator />
      <Button
        kind="plain"
        label={t("account.toSignUp")}
        onPress={() => navigation.replace("SignUp")}
      />
    </ScrollPage>
  );
}
