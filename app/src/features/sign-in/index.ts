export { useOpenPrivacyPage } from "./hooks/use-open-privacy-page";
export { ConsentScreen } from "./screens/consent-screen";
export { SignInFlow } from "./screens/sign-in-flow";
