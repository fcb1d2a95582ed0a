import { ENUM_LABELS } from "@solewright/domain";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { BarButton } from "./BarButton";
import { PROFILES } from "./profiles";
import type { ShellStore } from "./shell-store";

const PROFILE_LABELS = { ...ENUM_LABELS.role, other: "Other" };

export function ProfileButtons({
  store,
}: {
  readonly store: ShellStore;
}): ReactElement[] {
  const { activeProfile, isSwitching, switchProfile } = useStore(store);
  return PROFILES.map((profile) => (
    <BarButton
      key={profile}
      label={PROFILE_LABELS[profile]}
      aria-label={`Test login: ${PROFILE_LABELS[profile]}${profile === activeProfile ? ", selected" : ""}`}
      isActive={profile === activeProfile}
      disabled={isSwitching}
      onPress={() => void switchProfile(profile)}
    />
  ));
}
