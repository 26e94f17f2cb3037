import { AGREEMENTS_TO_CONFIRM, type Observation } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { useAccount, useSignedInAction } from "../../hooks";
import { useSuggestionsQuery } from "../../store/discussionEndpoints";
import { Button, Text } from "../base";
import { Column, Section } from "../layout";
import { ListState } from "./ListState";
import { SuggestionForm } from "./SuggestionForm";
import { SuggestionItem } from "./SuggestionItem";

export type DiscussedRecord = Pick<
  Observation,
  "id" | "ownerId" | "taxonGroup" | "idStatus"
>;

type SuggestionSectionProps = {
  record: DiscussedRecord;
  /** Whether the form is open. */
  suggesting: boolean;
  onSuggesting: (open: boolean) => void;
};

export function SuggestionSection({
  record,
  suggesting,
  onSuggesting,
}: SuggestionSectionProps) {
  const { t } = useTranslation();
  const signedIn = useSignedInAction();
  const ownRecord = useAccount()?.id === record.ownerId;
  const {
    currentData: suggestions,
    error,
    refetch,
  } = useSuggestionsQuery(record.id);

  return (
    <Section title={t("discussion.suggestions")}>
      <Column gap="md">
        {suggestions?.map((suggestion) => (
          <SuggestionItem
            key={suggestion.id}
            suggestion={suggestion}
            ownRecord={ownRecord}
          />
        ))}
        {Boolean(suggestions?.length) && record.idStatus !== "confirmed" && (
          <Text variant="caption" color="label">
            {t("discussion.howToConfirm", {
              agreements: AGREEMENTS_TO_CONFIRM,
            })}
          </Text>
        )}
        <ListState
          length={suggestions?.length}
          error={error}
          emptyText={t("discussion.noSuggestions")}
          onRetry={refetch}
        />
        {suggesting ? (
          <SuggestionForm record={record} onClose={() => onSuggesting(false)} />
        ) : (
          !ownRecord && (
            <Button
              kind="outlined"
              icon="pricetag-outline"
              label={t("discussion.suggest")}
              onPress={signedIn(() => onSuggesting(true))}
            />
          )
        )}
      </Column>
    </Section>
  );
}
