import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { KeepsPlace } from "../../platform/keepsPlace";

/** One row of a list that mixes bands, lines and tiles. A row is recycled only for one of its `type`. */
export type ListRow = { key: string; type: string; render: () => ReactElement };

export type RowListHandle = FlashListRef<ListRow>;

type RowListProps = Omit<FlashListProps<ListRow>, "data" | "renderItem"> & {
  rows: readonly ListRow[];
  /** Room under the last row, for whatever floats there. */
  bottomInset: number;
  ref: Ref<RowListHandle>;
};

function renderRow({ item }: { item: ListRow }): ReactElement {
  return item.render();
}

/** Mounts only the rows near the screen, however many there are. */
export function RowList({ rows, bottomInset, ...rest }: RowListProps) {
  return (
    <KeepsPlace>
      <FlashList
        {...rest}
        testID="record-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </KeepsPlace>
  );
}
