import type { Observation } from "@deulpan/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useAppNavigation, useFormats } from "../../hooks";
import { Touchable } from "../base";

type RecordLinkProps = {
  record: Observation;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Opens the record, and reads it out as one sentence. */
export function RecordLink({ record, ...rest }: RecordLinkProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const { id, syncState, visibility } = record;
  const label = [
    formats.species(record.species),
    t(`terms.taxonGroup.${record.taxonGroup}`),
    formats.place(record),
    formats.observedDate(record.observedAt),
    syncState !== "synced" && t(`terms.syncState.${syncState}`),
    visibility === "private" && t("terms.visibility.private"),
  ]
    .filter(Boolean)
    .join(", ");
  return (
    <Touchable
      {...rest}
      testID="record"
      role="link"
      label={label}
      onPress={() => navigation.push("Record", { id })}
    />
  );
}
