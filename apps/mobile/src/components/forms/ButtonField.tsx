import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { space } from "../../constants";
import { useTheme } from "../../hooks";
import { Icon, IconButton, Text, Touchable, type IconName } from "../base";
import { Row } from "../layout";
import { Field, inputFrame, type FieldProps } from "./Field";

type ButtonFieldProps = FieldProps & {
  value: string | null;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
  /** Offers a way to empty the field. */
  onClear?: () => void;
  /** What the press unfolds beneath it. */
  children?: ReactNode;
};

/** Looks like an input, and opens a chooser. */
export function ButtonField({
  value,
  placeholder,
  icon,
  onPress,
  onClear,
  children,
  ...field
}: ButtonFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shown = value ?? placeholder ?? t("common.choose");
  return (
    <Field {...field}>
      <Row style={[inputFrame(colors, field.error), { gap: 0 }]}>
        <Touchable
          label={`${field.label}: ${shown}`}
          onPress={onPress}
          style={{
            flex: 1,
            paddingHorizontal: space.md,
            paddingVertical: space.sm,
          }}
        >
          <Row>
            <Text
              variant="input"
              color={value ? "text" : "label"}
              style={{ flex: 1 }}
            >
              {shown}
            </Text>
            <Icon name={icon} size={20} />
          </Row>
        </Touchable>
        {value && onClear && (
          <IconButton
            icon="close-outline"
            color="label"
            label={`${field.label}: ${t("common.remove")}`}
            onPress={onClear}
          />
        )}
      </Row>
      {children}
    </Field>
  );
}
