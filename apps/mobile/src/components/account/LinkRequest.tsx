import { useTranslation } from "react-i18next";
import { Button, Text } from "../base";
import { Column } from "../layout";

type LinkRequestProps = {
  hint: string;
  /** Takes the hint's place once a link is on its way. */
  sent: string | null;
  disabled: boolean;
  onPress: () => void;
};

export function LinkRequest({ hint, sent, ...button }: LinkRequestProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Button
        kind="outlined"
        icon="mail-outline"
        label={t("account.sendLink")}
        {...button}
      />
      <Text
        aria-live="polite"
        variant={sent ? "strong" : "caption"}
        color={sent ? "named" : "label"}
      >
        {sent ?? hint}
      </Text>
    </Column>
  );
}
