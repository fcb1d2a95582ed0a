import Check from "lucide-react-native/icons/check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { colors, metrics, space } from "../../theme/tokens";
import { Touchable } from "../controls/Touchable";
import { AppText } from "../display/AppText";
import { layoutStyles } from "../layout/layout-styles";
import { Sheet } from "../overlays/Sheet";
import { NoMatchMessage } from "../states/NoMatchMessage";
import { searchOptions, type PickerOption } from "./option-search";
import { SearchBox } from "./SearchBox";

interface OptionSheetProps {
  readonly title: string;
  readonly options: readonly PickerOption[];
  readonly value: string;
  readonly onSelect: (value: string) => void;
  readonly onClose: () => void;
}

export function OptionSheet({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const matches = searchOptions(options, searchText);

  function selectFirstMatch(): void {
    if (searchText !== "" && matches.length > 0) onSelect(matches[0].value);
  }

  return (
    <Sheet title={title} onClose={onClose} hasOwnScrolling>
      <View style={styles.search}>
        <SearchBox
          label={t("search.label")}
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={selectFirstMatch}
          autoFocus
        />
      </View>
      <FlatList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ListEmptyComponent={NoMatchMessage}
        renderItem={({ item }) => (
          <Touchable
            aria-current={item.value === value}
            accessibilityState={{ selected: item.value === value }}
            onPress={() => onSelect(item.value)}
            style={styles.option}
          >
            <AppText
              variant={item.value === value ? "bodyBold" : "body"}
              style={layoutStyles.fill}
            >
              {item.label}
            </AppText>
            {item.value === value && <Check size={20} color={colors.action} />}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  option: {
    alignItems: "center",
    borderBottomWidth: 1,
    borderColor: colors.quietFill,
    flexDirection: "row",
    marginHorizontal: space.lg,
    minHeight: metrics.fieldHeight,
    paddingVertical: space.sm,
  },
});
