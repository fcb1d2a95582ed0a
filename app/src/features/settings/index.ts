export { SettingsScreen } from "./screens/settings-screen";
export { TeamScreen } from "./screens/team-screen";
