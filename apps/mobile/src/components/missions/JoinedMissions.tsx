import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { space } from "../../constants";
import { useAppNavigation } from "../../hooks";
import { useJoinedMissions } from "../../hooks/missions/useJoinedMissions";
import { Chip } from "../forms";
import { Section } from "../layout";

export function JoinedMissions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const missions = useJoinedMissions();
  if (missions.length === 0) return null;
  return (
    <Section title={`${t("missions.joinedHeading")} (${missions.length})`}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: space.sm }}
      >
        {missions.map(({ id, title }) => (
          <Chip
            key={id}
            text={title}
            icon="chevron-forward-outline"
            onPress={() => navigation.navigate("Mission", { id })}
          />
        ))}
      </ScrollView>
    </Section>
  );
}
