import type { Mission } from "@deulpan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useAccount,
  useAction,
  useAppNavigation,
  useSignedInAction,
} from "../../hooks";
import { api } from "../../store/api";
import { changeMission } from "../../store/missionEndpoints";
import { Button, Text } from "../base";
import { ConfirmSheet, InlineError } from "../feedback";
import { Column, Row } from "../layout";

type MissionActionsProps = { mission: Mission };

export function MissionActions({ mission }: MissionActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signedIn = useSignedInAction();
  const accountId = useAccount()?.id;
  const [closing, setClosing] = useState(false);
  const change = useAction((call: (id: string) => Promise<Mission>) =>
    changeMission(call(mission.id)),
  );

  const { id, state } = mission;
  const joined =
    accountId !== undefined && mission.participantIds.includes(accountId);
  const note =
    state === "open"
      ? joined && t("missions.joinedNote")
      : t(`missions.${state}Note`);
  const perform = (call: (id: string) => Promise<Mission>) => ({
    busy: change.busy,
    onPress: signedIn(() => change.run(call)),
  });

  return (
    <Column gap="sm">
      {note && <Text color="label">{note}</Text>}
      {mission.ownerId === accountId ? (
        <Row wrap>
          <Button
            kind="outlined"
            icon="create-outline"
            label={t("common.edit")}
            onPress={signedIn(() =>
              navigation.navigate("MissionEditor", { id }),
            )}
          />
          {state === "draft" && (
            <Button
              label={t("missions.publish")}
              {...perform(() => api.missions.update(id, { state: "open" }))}
            />
          )}
          {state === "open" && (
            <Button
              kind="outlined"
              danger
              label={t("missions.close")}
              onPress={signedIn(() => setClosing(true))}
            />
          )}
        </Row>
      ) : joined ? (
        <Button
          kind="outlined"
          label={t("missions.leave")}
          {...perform(api.missions.leave)}
        />
      ) : (
        <Button
          label={t("missions.join")}
          disabled={state !== "open"}
          {...perform(api.missions.join)}
        />
      )}
      <InlineError message={change.error} />
      {closing && (
        <ConfirmSheet
          title={t("missions.close")}
          message={t("missions.closeWarning")}
          confirmLabel={t("missions.close")}
          onConfirm={() => changeMission(api.missions.close(id))}
          onClose={() => setClosing(false)}
        />
      )}
    </Column>
  );
}
