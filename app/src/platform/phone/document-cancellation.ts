import { errorCodes, isErrorWithCode } from "@react-native-documents/picker";

/** The system's open and save dialogs report a cancellation as a rejection. */
export function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}
