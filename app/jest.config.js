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

export default {
  preset: "@react-native/jest-preset",
  roots: ["src"],
  resolver: "react-native-worklets/jest/resolver.js",
  testMatch: ["**/__tests__/**/*.test.{ts,tsx}"],
  testTimeout: 60_000,
  transform: { "\\.(m?js|tsx?)$": "babel-jest" },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`,
  ],
};
