import type { Species } from "@deulpan/domain";
import { useTranslation } from "react-i18next";
import { Text } from "../base";
import { DetailLine } from "../layout";

type ClassificationProps = { species: Species };

export function Classification({ species }: ClassificationProps) {
  const { t } = useTranslation();
  const rankNames: Record<string, string | undefined> = t("species.rank", {
    returnObjects: true,
  });
  const { hierarchy, scientificName, koreanName } = species;
  const steps = [
    ...hierarchy,
    { rank: "species", name: scientificName, koreanName },
  ];
  return steps.map((step) => (
    <DetailLine key={step.rank} label={rankNames[step.rank] ?? step.rank}>
      <Text>
        {step.koreanName ? `${step.koreanName}  ` : ""}
        <Text
          color={step.koreanName ? "label" : "text"}
          italic={step.rank === "species"}
        >
          {step.name}
        </Text>
      </Text>
    </DetailLine>
  ));
}
