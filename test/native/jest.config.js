const { nodeProject } = require("../support/jestProjects");

module.exports = {
    ...nodeProject,
    testMatch: ["<rootDir>/test/native/**/*.test.js"],
    // Metro bundles both platforms from an empty cache within one hook.
    testTimeout: 20 * 60 * 1000,
    transformIgnorePatterns: ["/node_modules/(?!@mapbox/|d3-|expo/|internmap)"]
};
