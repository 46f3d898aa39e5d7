const { nodeProject } = require("../../support/jestProjects");

const browserProject = {
    ...nodeProject,
    transform: {
        // page.evaluate sends a function's source to the page, where the helpers that
        // babel-preset-expo inserts do not exist.
        "/test/(acceptance|captures|screenshots)/.*\\.js$": [
            "babel-jest",
            { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] }
        ],
        ...nodeProject.transform
    },
    maxWorkers: 1,
    testTimeout: 240000,
    setupFilesAfterEnv: [
        "<rootDir>/test/acceptance/support/closeAfterTests.js",
        "<rootDir>/test/acceptance/support/matchers.js"
    ]
};

module.exports = { browserProject };
