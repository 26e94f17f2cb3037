import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Button } from "../base";
import { Sheet } from "../feedback";
import { Column } from "../layout";

type DoneSheetProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
};

/** For choices that apply as they are made, so that the results change behind the sheet. */
export function DoneSheet({ title, onClose, children }: DoneSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        <Column padded gap="md">
          {children}
        </Column>
      </ScrollView>
      <Column padded>
        <Button label={t("common.done")} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
