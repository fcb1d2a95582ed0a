/** Tests that run in plain Node. app/jest.config.js covers the React Native preset. */
export default {
  roots: ["domain", "server", "dev"],
  testMatch: ["**/__tests__/**/*.test.ts"],
  testTimeout: 60_000,
  extensionsToTreatAsEsm: [".ts"],
  transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2022" } }] },
};
