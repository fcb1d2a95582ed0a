export { AddressFields } from "./components/address-fields";
export {
  ClinicAddressSheet,
  ClinicNameSheet,
} from "./components/clinic-sheets";
export { ReceivedInvitations } from "./components/received-invitations";
export { RemoveTextButton } from "./components/remove-text-button";
export { useAddressForm } from "./hooks/use-address-form";
export { useClinic, useUpdateClinic } from "./hooks/use-clinic";
export {
  useAddPrescriptionText,
  usePrescriptionTexts,
} from "./hooks/use-prescription-texts";
export { ClinicSetupScreen } from "./screens/clinic-setup-screen";
export { PrescriptionTextsScreen } from "./screens/prescription-texts-screen";
