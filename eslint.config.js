const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

module.exports = defineConfig([
    { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "dev/public/"] },
    expoConfig,
    {
        settings: {
            "import/resolver": { typescript: { project: "jsconfig.json" } }
        },
        rules: {
            eqeqeq: "error",
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "prefer-const": "error",
            // These rules parse the source of every dependency, including Flow files.
            "import/namespace": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off"
        }
    },
    {
        files: ["*.config.js", "dev/**", "scripts/**", "test/**"],
        languageOptions: { globals: globals.node }
    },
    { files: ["test/**"], languageOptions: { globals: globals.jest } }
]);
