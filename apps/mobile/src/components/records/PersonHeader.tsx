import type { Person } from "@deulpan/domain";
import { useTheme } from "../../hooks";
import { Avatar, Text } from "../base";
import { Column, Row } from "../layout";

type PersonHeaderProps = { person: Person; facts: string[] };

/** Heads one person's records. */
export function PersonHeader({ person, facts }: PersonHeaderProps) {
  const { colors } = useTheme();
  return (
    <Row padded gap="md" style={{ backgroundColor: colors.row }}>
      <Avatar person={person} size={56} />
      <Column fill>
        <Text role="heading" variant="title" numberOfLines={2}>
          {person.displayName}
        </Text>
        <Text color="label">{facts.join(" · ")}</Text>
      </Column>
    </Row>
  );
}
