import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton } from "../base";
import { FormTextField, type FormTextFieldProps } from "../forms";

type CredentialProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  "label"
> & { label?: string };

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      required
      label={t("account.email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function DisplayNameField<Values extends FieldValues, Output>(
  props: CredentialProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      required
      label={t("account.displayName")}
      hint={t("account.displayNameHint")}
      autoComplete="nickname"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: CredentialProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormTextField
      label={t("account.password")}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? "eye-off-outline" : "eye-outline"}
          color="label"
          label={t(shown ? "account.hidePassword" : "account.showPassword")}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
