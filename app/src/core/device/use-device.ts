import { createRequiredContext } from "../required-context";
import type { Device } from "./device";

export const [DeviceProvider, useDevice] =
  createRequiredContext<Device>("DeviceProvider");
