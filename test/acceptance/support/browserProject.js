const { nodeProject } = require("../../support/jestProjects");

const browserProject = {
    ...nodeProject,
    maxWorkers: 1,
    testTimeout: 240000,
    setupFilesAfterEnv: ["<rootDir>/test/acceptance/support/closeAfterTests.js"]
};

module.exports = { browserProject };
