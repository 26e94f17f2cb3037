import { useRef, type ReactNode } from "react";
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
  const page = useRef<ScrollView>(null);
  const height = useRef(Infinity);

  // On a short screen a calendar would unfold out of sight.
  function followGrowth(_width: number, newHeight: number): void {
    if (newHeight > height.current) page.current?.scrollToEnd();
    height.current = newHeight;
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView ref={page} onContentSizeChange={followGrowth}>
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
