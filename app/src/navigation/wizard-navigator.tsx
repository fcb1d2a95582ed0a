import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import type { WizardRoutes } from "../core/wizard-routes";
import {
  NewOrderScreen,
  ResumeDraftScreen,
  StepScreen,
  WizardCameraScreen,
  WizardLifecycle,
} from "../features/ordering";

const Stack = createNativeStackNavigator<WizardRoutes>();

export function WizardNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <WizardLifecycle state={state}>{children}</WizardLifecycle>
      )}
    >
      <Stack.Screen name="NewOrder" component={NewOrderScreen} />
      <Stack.Screen name="ResumeDraft" component={ResumeDraftScreen} />
      <Stack.Screen name="Step" component={StepScreen} />
      <Stack.Screen name="EditStep" component={StepScreen} />
      <Stack.Screen
        name="Camera"
        component={WizardCameraScreen}
        options={{ animation: "fade" }}
      />
    </Stack.Navigator>
  );
}
