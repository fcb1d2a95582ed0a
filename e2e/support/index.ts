export { expect } from "@playwright/test";
export * from "./accounts";
export * from "./audit-screen";
export * from "./browser-session";
export * from "./fixtures";
export * from "./orders";
