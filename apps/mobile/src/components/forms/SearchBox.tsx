import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { space } from "../../constants";
import { Icon, IconButton } from "../base";
import { TextBox } from "./TextField";

type SearchBoxProps = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchBox({
  label,
  value,
  onChange,
  autoFocus,
}: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={{ paddingLeft: space.md }}>
          <Icon name="search-outline" size={20} color="label" />
        </View>
      }
      trailing={
        value !== "" && (
          <IconButton
            icon="close-outline"
            color="label"
            label={t("common.clearSearch")}
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
