const path = require("node:path");

const commonOptions = {
    rootDir: path.resolve(__dirname, "../.."),
    moduleNameMapper: {
        "^@/env$": "<rootDir>/env.js",
        "^@/assets/(.*)$": "<rootDir>/assets/$1",
        "^@/(.*)$": "<rootDir>/src/$1"
    },
    modulePathIgnorePatterns: ["<rootDir>/dev/dist", "<rootDir>/dist"]
};

const ES_MODULE_PACKAGES = "d3-|internmap|jsfive|p-limit|suncalc|yocto-queue";
const REACT_NATIVE_PACKAGES =
    "@?react-native|@?expo|@gorhom|@maplibre|@reduxjs|@shopify|immer|lucide|react-redux|standard-navigation";

const nodeProject = {
    ...commonOptions,
    testEnvironment: "node",
    transform: {
        "\\.(m?js|ts)$": "babel-jest",
        "\\.ttf$": "jest-expo/src/preset/assetFileTransformer.js"
    },
    transformIgnorePatterns: [
        `/node_modules/(?!${ES_MODULE_PACKAGES}|@shopify|@expo-google-fonts|expo/)`
    ]
};

const componentProject = {
    ...commonOptions,
    preset: "jest-expo",
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setUpComponentTests.js"],
    transform: {
        "\\.mjs$": "babel-jest",
        "\\.(pbf|pmtiles)$": "jest-expo/src/preset/assetFileTransformer.js"
    },
    transformIgnorePatterns: [
        `/node_modules/(?!${ES_MODULE_PACKAGES}|${REACT_NATIVE_PACKAGES})`
    ]
};

module.exports = { componentProject, nodeProject };
