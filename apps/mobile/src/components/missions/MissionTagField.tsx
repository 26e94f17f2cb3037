import { useTranslation } from "react-i18next";
import type {
  MissionChoice,
  MissionTag,
} from "../../hooks/missions/useMissionTags";
import { ChipChoices, Field } from "../forms";

type MissionTagFieldProps = {
  choice: MissionChoice;
  onChange: (tags: MissionTag[]) => void;
};

export function MissionTagField({
  choice: { relevant, offered, tags },
  onChange,
}: MissionTagFieldProps) {
  const { t } = useTranslation();
  if (!relevant) return null;
  return (
    <Field
      label={t("terms.field.missions")}
      hint={offered.length === 0 ? t("missions.noneFits") : undefined}
    >
      <ChipChoices
        options={offered.map(({ id, title }) => ({ value: id, label: title }))}
        values={tags.map(({ id }) => id)}
        onChange={(ids) =>
          onChange(offered.filter(({ id }) => ids.includes(id)))
        }
      />
    </Field>
  );
}
