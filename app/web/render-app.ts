import { createElement, type ComponentType } from "react";
import { createRoot } from "react-dom/client";
import { enableScreens } from "react-native-screens";
import "./fonts.css";
import "./page.css";

export function renderApp(App: ComponentType): void {
  // Hides inactive tabs, which would otherwise stay in the keyboard's focus order.
  enableScreens();
  createRoot(document.getElementById("root")!).render(createElement(App));
}
