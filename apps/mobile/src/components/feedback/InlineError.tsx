import { Icon, Text } from "../base";
import { Row } from "../layout";

type InlineErrorProps = { message: string | null | undefined };

export function InlineError({ message }: InlineErrorProps) {
  if (!message) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-circle-outline" size={16} color="error" />
      <Text
        role="alert"
        aria-live="polite"
        variant="caption"
        color="error"
        style={{ flex: 1 }}
      >
        {message}
      </Text>
    </Row>
  );
}
