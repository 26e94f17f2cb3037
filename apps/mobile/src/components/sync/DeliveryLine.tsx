import type { Delivery } from "@deulpan/sync";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../constants";
import { useAppNavigation, useAppSelector, useFormats } from "../../hooks";
import { currentNotebook } from "../../store/notebook";
import { Button, Icon, Text, type IconName } from "../base";
import { ProgressBar, showToast } from "../feedback";
import { Column, Row } from "../layout";
import { deliveryText } from "./syncTexts";

const icons: Record<Delivery["stage"], IconName> = {
  offline: "cloud-offline-outline",
  waiting: "hourglass-outline",
  needsWifi: "wifi-outline",
  needsSignIn: "key-outline",
  sending: "cloud-upload-outline",
  retrying: "alert-circle-outline",
  refused: "alert-circle-outline",
};

type DeliveryLineProps = { id: string };

/** Where one unsent record stands, and what to do about it. It alone redraws as the bytes go. */
export function DeliveryLine({ id }: DeliveryLineProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const delivery = useAppSelector((state) => state.notebook.deliveries[id]);
  if (!delivery) return null;

  function retry(): void {
    currentNotebook()
      ?.retry(id)
      .catch(() => showToast(t("common.storageFailed"), "error"));
  }

  const { stage } = delivery;
  const failed = stage === "retrying" || stage === "refused";
  const sending = stage === "sending" ? delivery : null;
  const color = failed ? "error" : "label";
  const retryButton = (
    <Button kind="plain" label={t("common.retry")} onPress={retry} />
  );
  return (
    <Column>
      <Row style={styles.line}>
        <Icon name={icons[stage]} size={16} color={color} />
        <Text variant="caption" color={color} style={styles.text}>
          {deliveryText(delivery, { t, formats })}
        </Text>
        {stage === "retrying" && retryButton}
      </Row>
      {stage === "refused" && (
        <Row style={styles.remedies}>
          {retryButton}
          <Button
            kind="plain"
            label={t("sync.fix")}
            onPress={() => navigation.navigate("RecordForm", { id })}
          />
        </Row>
      )}
      <ProgressBar
        done={sending?.sentBytes ?? 0}
        total={sending?.totalBytes ?? 0}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: space.md },
  text: { flex: 1, paddingVertical: space.xs, paddingRight: space.md },
  remedies: { justifyContent: "flex-end" },
});
