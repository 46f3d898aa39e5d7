const acceptanceConfig = require("../acceptance/jest.config");

module.exports = {
    ...acceptanceConfig,
    testMatch: ["<rootDir>/test/screenshots/*.test.js"],
    testTimeout: 600000
};
