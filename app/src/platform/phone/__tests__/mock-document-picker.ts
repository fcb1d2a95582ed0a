import { TurboModuleRegistry } from "react-native";

export const nativeDocumentPicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocument: jest.fn(async (options) => options),
  writeDocuments: jest.fn(),
};

export const CANCELLATION_ERROR = Object.assign(new Error("user canceled"), {
  code: "OPERATION_CANCELED",
});

/** The library's own JavaScript over a mocked native module. */
export function loadDocumentPicker() {
  const registryMock = jest
    .spyOn(TurboModuleRegistry, "getEnforcing")
    .mockReturnValue(nativeDocumentPicker);
  const library = jest.requireActual("@react-native-documents/picker");
  registryMock.mockRestore();
  return library;
}
