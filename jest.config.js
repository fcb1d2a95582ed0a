/** Tests that run in plain Node. app/jest.config.js covers the React Native preset. */
export default {
  roots: ["domain", "server", "dev"],
  testMatch: ["**/__tests__/**/*.test.ts"],
  testTimeout: 60_000,
  globalSetup: "./dev/database/check-database.ts",
  extensionsToTreatAsEsm: [".ts"],
  transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2022" } }] },
};
