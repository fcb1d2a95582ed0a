export { LabOrderScreen, LabQueueScreen } from "./screens/lab-queue-screen";
