const shippedAsSource =
  "react-native|@react-native|expo|@expo|jest-expo|standard-navigation|lucide-react-native";

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ["**/__tests__/*.test.js"],
  transform: {
    "\\.(m?js|jsx|tsx?)$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } }
    ]
  },
  transformIgnorePatterns: [`/node_modules/(?!${shippedAsSource})`, "/@react-native/babel-preset/"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFilesAfterEnv: ["<rootDir>/src/__tests__/support/native-modules.js"],
  clearMocks: true
});

module.exports = { projects: ["ios", "android"].map(project), maxWorkers: 2, testTimeout: 120_000 };
