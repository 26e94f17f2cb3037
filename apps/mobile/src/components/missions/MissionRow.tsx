import type { Mission } from "@deulpan/domain";
import { useAppNavigation, useTheme } from "../../hooks";
import { useMissionWording } from "../../hooks/missions/useMissionWording";
import { Icon, Text, Touchable } from "../base";
import { Column, Row, Separator } from "../layout";

type MissionRowProps = { mission: Mission };

export function MissionRow({ mission }: MissionRowProps) {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { groups, area, dates, standing } = useMissionWording(mission);
  return (
    <>
      <Touchable
        label={`${mission.title}, ${standing}`}
        onPress={() => navigation.navigate("Mission", { id: mission.id })}
        style={{ backgroundColor: colors.row }}
      >
        <Row padded>
          <Column fill gap="xs">
            <Text
              variant="headline"
              color={mission.state === "open" ? "named" : "label"}
            >
              {mission.title}
            </Text>
            <Text numberOfLines={2}>{`${groups} · ${area}`}</Text>
            <Text>{dates}</Text>
            <Text variant="caption" color="label">
              {standing}
            </Text>
          </Column>
          <Icon name="chevron-forward-outline" size={18} />
        </Row>
      </Touchable>
      <Separator thick />
    </>
  );
}
