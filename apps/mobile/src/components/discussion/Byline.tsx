import type { Person } from "@deulpan/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "../../hooks";
import { Avatar, Text } from "../base";
import { Column, Row } from "../layout";

type BylineProps = {
  author: Person | null;
  createdAt: string;
  children: ReactNode;
  action?: ReactNode;
};

/** Something that a person said, under their name and its age. */
export function Byline({ author, createdAt, children, action }: BylineProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Row style={{ alignItems: "flex-start" }}>
      <Avatar person={author} size={32} />
      <Column fill>
        <Row wrap style={{ rowGap: 0 }}>
          <Text variant="strong">
            {author?.displayName ?? t("common.deletedUser")}
          </Text>
          <Text variant="caption" color="label">
            {formats.ago(createdAt)}
          </Text>
        </Row>
        {children}
      </Column>
      {action}
    </Row>
  );
}
