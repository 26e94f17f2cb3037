import { limits } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../../constants";
import type { RecordingProgress } from "../../platform/playback";
import { Button, Icon, Text } from "../base";
import { ProgressBar, Sheet } from "../feedback";
import { Column, Row } from "../layout";
import { clipTime } from "../media";

type RecordingSheetProps = { progress: RecordingProgress; onStop: () => void };

/** Closing it by any means keeps the sound: a call cannot be recorded again, and Remove is one tap. */
export function RecordingSheet({
  progress: { seconds, loudness },
  onStop,
}: RecordingSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("recordForm.recording")} onClose={onStop}>
      <Column padded gap="lg">
        <Row style={styles.clock}>
          <Icon name="mic-outline" size={32} color="error" />
          <Text role="timer" variant="title" style={styles.digits}>
            {clipTime(Math.floor(seconds))} /{" "}
            {clipTime(limits.clipSeconds.audio)}
          </Text>
        </Row>
        {loudness !== null && (
          <ProgressBar
            done={loudness}
            total={1}
            height={space.sm}
            track="placeholder"
          />
        )}
        <Button
          icon="stop-circle-outline"
          label={t("recordForm.stopRecording")}
          onPress={onStop}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clock: { justifyContent: "center", paddingVertical: space.lg },
  digits: { fontVariant: ["tabular-nums"] },
});
