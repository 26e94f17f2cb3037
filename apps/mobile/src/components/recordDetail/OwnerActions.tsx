import type { NotebookRecord } from "@deulpan/sync";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../hooks";
import { Button } from "../base";
import { Column, Row } from "../layout";
import { DeleteRecordSheet } from "../sync";

type OwnerActionsProps = { record: NotebookRecord };

export function OwnerActions({ record }: OwnerActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [deleting, setDeleting] = useState(false);
  return (
    <Row>
      <Column fill>
        <Button
          kind="outlined"
          icon="create-outline"
          label={t("common.edit")}
          onPress={() => navigation.navigate("RecordForm", { id: record.id })}
        />
      </Column>
      <Column fill>
        <Button
          kind="outlined"
          danger
          icon="trash-outline"
          label={t("common.delete")}
          onPress={() => setDeleting(true)}
        />
      </Column>
      {deleting && (
        <DeleteRecordSheet
          record={record}
          onDeleted={() => navigation.goBack()}
          onClose={() => setDeleting(false)}
        />
      )}
    </Row>
  );
}
