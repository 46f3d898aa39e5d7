const { browserProject } = require("./support/browserProject");

module.exports = {
    ...browserProject,
    testMatch: ["<rootDir>/test/acceptance/**/*.test.js"],
    globalSetup: "<rootDir>/test/acceptance/support/globalSetup.js"
};
