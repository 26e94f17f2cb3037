import type { Mission } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { space } from "../../constants";
import {
  stageOf,
  useMissionWording,
} from "../../hooks/missions/useMissionWording";
import { Text } from "../base";
import { DetailLine, Section } from "../layout";
import { PersonLink } from "../people";
import { MissionActions } from "./MissionActions";

type MissionSummaryProps = { mission: Mission };

export function MissionSummary({ mission }: MissionSummaryProps) {
  const { t } = useTranslation();
  const wording = useMissionWording(mission);
  const { participants, participantIds } = mission;
  const unnamed = participantIds.length - participants.length;
  return (
    <>
      <Section>
        <Text role="heading" variant="title">
          {mission.title}
        </Text>
        <Text
          variant="strong"
          color={stageOf(mission) === "open" ? "named" : "label"}
        >
          {wording.standing}
        </Text>
        {mission.description !== "" && (
          <Text selectable>{mission.description}</Text>
        )}
        <MissionActions mission={mission} />
      </Section>
      <Section title={t("missions.rules")}>
        {(["groups", "area", "dates"] as const).map((rule) => (
          <DetailLine
            key={rule}
            label={t(`missions.${rule}`)}
            value={wording[rule]}
          />
        ))}
        <DetailLine
          label={t("missions.organiser")}
          value={mission.owner?.displayName ?? t("common.deletedUser")}
        />
      </Section>
      <Section
        title={t("missions.participants", { count: participantIds.length })}
      >
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: space.lg, alignItems: "center" }}
        >
          {participants.map((person) => (
            <PersonLink key={person.id} person={person} />
          ))}
          {unnamed > 0 && (
            <Text color="label">{t("missions.more", { count: unnamed })}</Text>
          )}
        </ScrollView>
      </Section>
    </>
  );
}
