import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";
import { SearchBox } from "../../../../components";
import type { OrderSearch } from "../../hooks/use-order-search";
import { useShortcut } from "../../hooks/use-shortcut";

interface OrderSearchBoxProps {
  readonly label: string;
  readonly search: OrderSearch;
}

export function OrderSearchBox({
  label,
  search,
}: OrderSearchBoxProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useShortcut("/", () => inputRef.current?.focus());
  return (
    <SearchBox
      ref={inputRef}
      label={label}
      value={search.text}
      onChangeText={search.setText}
    />
  );
}
