import type { Suggestion } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import {
  useAction,
  useAppNavigation,
  useFormats,
  useSignedInAction,
} from "../../hooks";
import { api } from "../../store/api";
import { changeNaming } from "../../store/discussionEndpoints";
import { Button, Text, Touchable } from "../base";
import { InlineError } from "../feedback";
import { Row } from "../layout";
import { Byline } from "./Byline";

type SuggestionItemProps = { suggestion: Suggestion; ownRecord: boolean };

export function SuggestionItem({ suggestion, ownRecord }: SuggestionItemProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const signedIn = useSignedInAction();
  const { id, species, reason, accepted, backedByMe } = suggestion;
  const verb = ownRecord ? "accept" : "agree";
  const back = useAction(() => changeNaming(api.suggestions[verb](id)));

  const standing = [
    t("discussion.agreements", { count: suggestion.agreeCount }),
    backedByMe && t("discussion.agreed"),
    accepted && t("discussion.accepted"),
  ];
  const backed = ownRecord ? accepted : backedByMe;

  return (
    <Byline author={suggestion.author} createdAt={suggestion.createdAt}>
      <Row>
        <Touchable
          role="link"
          label={formats.species(species)}
          onPress={() => navigation.navigate("Species", { id: species.id })}
          style={{ flex: 1 }}
        >
          <Text variant="headline" color="named" italic={!species.koreanName}>
            {formats.species(species)}
          </Text>
          {species.koreanName !== "" && (
            <Text italic color="label">
              {species.scientificName}
            </Text>
          )}
        </Touchable>
        {!backed && (
          <Button
            kind="outlined"
            label={t(`discussion.${verb}`)}
            busy={back.busy}
            onPress={signedIn(back.run)}
          />
        )}
      </Row>
      {reason !== "" && <Text selectable>{reason}</Text>}
      <Text variant="caption" color="label">
        {standing.filter(Boolean).join(" · ")}
      </Text>
      <InlineError message={back.error} />
    </Byline>
  );
}
