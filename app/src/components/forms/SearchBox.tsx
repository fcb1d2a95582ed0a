import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, metrics } from "../../theme/tokens";
import { IconButton } from "../controls/IconButton";
import { TextBox, type TextBoxProps } from "./TextBox";

interface SearchBoxProps extends TextBoxProps {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchBox({ label, ...props }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <TextBox
        role="searchbox"
        aria-label={label}
        placeholder={label}
        icon={Search}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon={X}
          label={t("search.clear")}
          onPress={() => props.onChangeText("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  input: {
    backgroundColor: colors.quietFill,
    paddingRight: metrics.touchTarget,
  },
  clear: { position: "absolute", right: 2 },
});
