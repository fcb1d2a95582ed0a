const UNTRANSPILED_PACKAGES = [
  "react-native.*",
  "@react-native.*",
  "@react-navigation",
  "@dr.pogodin",
  "lucide-react-native",
  "standard-navigation",
  "uuid",
  "image-dimensions",
  "exifreader",
];

const sharedConfig = {
  preset: "@react-native/jest-preset",
  roots: ["src"],
  resolver: "react-native-worklets/jest/resolver.js",
  testMatch: ["**/__tests__/**/*.test.{ts,tsx}"],
  transform: { "\\.(m?js|tsx?)$": "babel-jest" },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`,
  ],
};

export default {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, displayName: "ios" },
    {
      ...sharedConfig,
      displayName: "android",
      haste: { defaultPlatform: "android", platforms: ["android", "native"] },
      testMatch: ["**/*.platforms.test.tsx"],
    },
  ],
};
