export * from "./camera";
export type * from "./device";
export type * from "./file-store";
export * from "./grayscale";
export type * from "./images";
export type * from "./keyboard";
export type * from "./pickers";
export * from "./sizing";
export * from "./use-device";
