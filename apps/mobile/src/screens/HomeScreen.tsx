import type { RecordFilter } from "@deulpan/domain";
import { useScrollToTop } from "@react-navigation/native";
import { useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../components/base";
import { Feed, NearbyFeed } from "../components/feed";
import { Segments } from "../components/forms";
import { Column } from "../components/layout";
import { NewRecordFab, type PagedListHandle } from "../components/records";
import { StatusStrip } from "../components/sync";
import { useAppNavigation } from "../hooks";

const scopes = ["nearby", "all"] as const;
const EVERYWHERE: RecordFilter = {};

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [scope, setScope] = useState<(typeof scopes)[number]>("all");
  const feed = useRef<PagedListHandle>(null);
  useScrollToTop(feed);

  // For those who cannot pull the list: in a browser, or with a screen reader.
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="refresh-outline"
          label={t("records.refresh")}
          onPress={() => feed.current?.refresh()}
        />
      ),
    });
  }, [navigation, t]);

  return (
    <Column fill>
      <StatusStrip />
      <Segments
        options={scopes.map((value) => ({
          value,
          label: t(`records.${value}`),
        }))}
        value={scope}
        onChange={setScope}
      />
      {scope === "nearby" ? (
        <NearbyFeed ref={feed} />
      ) : (
        <Feed
          ref={feed}
          filter={EVERYWHERE}
          title={t("records.latestBand")}
          emptyMessage={t("records.empty")}
        />
      )}
      <NewRecordFab />
    </Column>
  );
}
