import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { AppText, Row } from "../../app/src/components";
import type { FaultSettings, FaultStore } from "../memory-api/fault-settings";
import { BarButton } from "../shell/BarButton";

interface FaultControl {
  readonly title: string;
  readonly setting: keyof FaultSettings;
  readonly valuesByLabel: Readonly<
    Record<string, FaultSettings[keyof FaultSettings]>
  >;
}

const CONTROLS: readonly FaultControl[] = [
  {
    title: "Delay",
    setting: "delayMs",
    valuesByLabel: { Off: 0, "0.5 s": 500, "3 s": 3000 },
  },
  {
    title: "Fail",
    setting: "failure",
    valuesByLabel: {
      Off: null,
      "No network": "unreachable",
      "Server error": "unavailable",
    },
  },
  {
    title: "Refuse",
    setting: "refusesWrites",
    valuesByLabel: { Off: false, "Every change": true },
  },
];

interface PanelRowProps {
  readonly title: string;
  readonly role: "radiogroup" | "group";
  readonly children: ReactNode;
}

function PanelRow({ title, role, children }: PanelRowProps): ReactElement {
  return (
    <Row role={role} aria-label={title} gap="xs" wraps>
      <AppText variant="pill" color="guide" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

interface FaultPanelProps {
  readonly faults: FaultStore;
  readonly onReset: () => void;
}

export function FaultPanel({ faults, onReset }: FaultPanelProps): ReactElement {
  const settings = useStore(faults);
  return (
    <>
      {CONTROLS.map(({ title, setting, valuesByLabel }) => (
        <PanelRow key={setting} title={title} role="radiogroup">
          {Object.entries(valuesByLabel).map(([label, value]) => (
            <BarButton
              key={label}
              label={label}
              role="radio"
              aria-checked={settings[setting] === value}
              isActive={settings[setting] === value}
              onPress={() => faults.setState({ [setting]: value })}
            />
          ))}
        </PanelRow>
      ))}
      <PanelRow title="Data" role="group">
        <BarButton label="Reset to the sample data" onPress={onReset} />
      </PanelRow>
    </>
  );
}

const styles = StyleSheet.create({
  title: { minWidth: 48 },
});
