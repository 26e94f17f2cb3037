import { signInSchema } from "@deulpan/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { EmailField, PasswordField } from "../components/account";
import { Button, Text } from "../components/base";
import { InlineError } from "../components/feedback";
import { Column, ScrollPage, Separator } from "../components/layout";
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

  // A tap spends the link, so that a mail scanner's visit cannot.
  if (token) {
    return (
      <ScrollPage padded>
        <Text variant="input">{t("account.linkOpened")}</Text>
        <InlineError message={error} />
        <Button
          label={t("account.useLink")}
          busy={busy}
          onPress={() => enter(() => api.auth.redeemLink(token))}
        />
        <Button
          kind="outlined"
          label={t("account.signInOtherwise")}
          onPress={() => navigation.replace("SignIn")}
        />
      </ScrollPage>
    );
  }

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
      <Column gap="xs">
        <Button
          kind="outlined"
          icon="mail-outline"
          label={t("account.sendLink")}
          disabled={busy}
          onPress={sendLink}
        />
        <Text
          aria-live="polite"
          variant={linkSentTo ? "strong" : "caption"}
          color={linkSentTo ? "named" : "label"}
        >
          {linkSentTo
            ? t("account.signInLinkSent", { email: linkSentTo })
            : t("account.sendLinkHint")}
        </Text>
      </Column>
      <Separator />
      <Button
        kind="plain"
        label={t("account.toSignUp")}
        onPress={() => navigation.replace("SignUp")}
      />
    </ScrollPage>
  );
}
