import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { RADIUS, space, TARGET, typography } from "../../constants";
import { useTheme } from "../../hooks";
import { ButtonField } from "./ButtonField";
import { Field, inputFrame, type FieldProps } from "./Field";

export type Option<Value> = { value: Value; label: string };

type SelectFieldProps<Value> = FieldProps & {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  placeholder?: string;
};

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [unfolded, setUnfolded] = useState(false);
  const isWheel = Platform.OS === "ios";

  const picker = (
    <Picker<Value | "">
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={value ?? ""}
      onValueChange={(chosen) => onChange(chosen || null)}
      dropdownIconColor={colors.accent}
      itemStyle={{ color: colors.text }}
      style={
        !isWheel && {
          minHeight: TARGET,
          paddingHorizontal: space.sm,
          borderWidth: 0,
          borderRadius: RADIUS,
          fontSize: typography.input.fontSize,
          color: value ? colors.text : colors.label,
          backgroundColor: colors.input,
        }
      }
    >
      <Picker.Item value="" label={placeholder ?? t("common.choose")} />
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  // iOS draws the list as a tall wheel, so it stays folded until asked for.
  return isWheel ? (
    <ButtonField
      {...field}
      icon={unfolded ? "chevron-up-outline" : "chevron-down-outline"}
      value={options.find((option) => option.value === value)?.label ?? null}
      placeholder={placeholder}
      onPress={() => setUnfolded(!unfolded)}
    >
      {unfolded && picker}
    </ButtonField>
  ) : (
    <Field {...field}>
      <View style={inputFrame(colors, field.error)}>{picker}</View>
    </Field>
  );
}
