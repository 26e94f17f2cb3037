import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { RADIUS, space, TARGET, typography } from "../../constants";
import { useTheme } from "../../hooks";
import { Icon } from "../base";
import { ButtonField } from "./ButtonField";
import { Field, inputFrame, type FieldProps } from "./Field";

export type Option<Value> = { value: Value; label: string };

// The stock arrow gives way to the one that the other fields have. Android's is hidden by its colour.
const noArrow = Platform.select<object>({ web: { appearance: "none" } });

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
      dropdownIconColor={colors.input}
      itemStyle={{ color: colors.text }}
      style={
        !isWheel && {
          ...noArrow,
          minHeight: TARGET,
          paddingHorizontal: space.md,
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
      <View style={inputFrame(colors, field.error)}>
        {picker}
        <View style={styles.arrow}>
          <Icon name="chevron-down-outline" size={20} />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  arrow: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: space.md,
    justifyContent: "center",
    pointerEvents: "none",
  },
});
