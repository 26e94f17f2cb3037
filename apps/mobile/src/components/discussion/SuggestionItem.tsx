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
    <Byline
      author={suggestion.author}
      createdAt={suggestion.createdAt}
      action={
        !backed && (
          <Button
            kind="outlined"
            label={t(`discussion.${verb}`)}
            busy={back.busy}
            onPress={signedIn(back.run)}
          />
        )
      }
    >
      <Touchable
        role="link"
        label={formats.species(species)}
        onPress={() => navigation.navigate("Species", { id: species.id })}
      >
        <Text variant="headline" color="named">
          {formats.species(species)}
        </Text>
        {species.koreanName !== "" && (
          <Text italic color="label">
            {species.scientificName}
          </Text>
        )}
      </Touchable>
      {reason !== "" && <Text selectable>{reason}</Text>}
      <Text variant="caption" color="label">
        {standing.filter(Boolean).join(" · ")}
      </Text>
      <InlineError message={back.error} />
    </Byline>
  );
}
