import type { NotebookRecord } from "@deulpan/sync";
import { memo, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppSelector } from "../../hooks";
import { selectUnsent } from "../../store/ownRecords";
import { Button } from "../base";
import { Band } from "../layout";
import { RecordLine, type ListRow } from "../records";
import { DeliveryLine } from "./DeliveryLine";
import { UnsentMenuButton } from "./UnsentMenu";

const SHOWN_WHILE_FOLDED = 3;

type UnsentLineProps = { record: NotebookRecord };

export const UnsentLine = memo(function UnsentLine({
  record,
}: UnsentLineProps) {
  return (
    <RecordLine record={record} action={<UnsentMenuButton id={record.id} />}>
      <DeliveryLine id={record.id} />
    </RecordLine>
  );
});

/** The yellow band and its records, folded so that a long queue does not bury what follows. */
export function useUnsentRows(
  renderRecord: (record: NotebookRecord) => ReactElement,
): ListRow[] {
  const { t } = useTranslation();
  const unsent = useAppSelector(selectUnsent);
  const [unfolded, setUnfolded] = useState(false);

  return useMemo(() => {
    const count = unsent.length;
    if (count === 0) return [];
    const shown = unfolded ? unsent : unsent.slice(0, SHOWN_WHILE_FOLDED);
    const fold: ListRow = {
      key: "unsent-fold",
      type: "fold",
      render: () => (
        <Button
          kind="plain"
          icon={unfolded ? "chevron-up-outline" : "chevron-down-outline"}
          label={unfolded ? t("sync.showFewer") : t("sync.showAll", { count })}
          onPress={() => setUnfolded(!unfolded)}
        />
      ),
    };
    return [
      {
        key: "unsent-band",
        type: "band",
        render: () => <Band unsent title={t("sync.unsentBand", { count })} />,
      },
      // Above its rows, so that it can be folded again without scrolling past hundreds.
      ...(count > SHOWN_WHILE_FOLDED ? [fold] : []),
      ...shown.map((record) => ({
        key: `unsent-${record.id}`,
        type: "unsent",
        render: () => renderRecord(record),
      })),
    ];
  }, [unsent, unfolded, renderRecord, t]);
}
