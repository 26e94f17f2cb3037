import type { ReactNode } from "react";
import { useTheme } from "../../hooks";
import { Text } from "../base";
import { Separator } from "./Separator";
import { Column } from "./Stack";

type SectionProps = { title?: string; children: ReactNode };

/** A headed group on the row surface, closed by a thick separator. */
export function Section({ title, children }: SectionProps) {
  const { colors } = useTheme();
  return (
    <>
      <Column padded gap="sm" style={{ backgroundColor: colors.row }}>
        {title && (
          <Text role="heading" variant="headline">
            {title}
          </Text>
        )}
        {children}
      </Column>
      <Separator thick />
    </>
  );
}
