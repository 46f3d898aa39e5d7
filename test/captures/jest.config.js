const { existsSync } = require("node:fs");

const { browserProject } = require("../acceptance/support/browserProject");

if (!existsSync(process.env.CAPTURES_DIRECTORY ?? "")) {
    throw new Error(
        "CAPTURES_DIRECTORY must name the directory of captured NOAA and NWS responses, " +
            `but is ${process.env.CAPTURES_DIRECTORY ?? "not set"}.`
    );
}

// The web build is exported by the first test that opens the app, so Node-only tests
// never wait for it.
module.exports = {
    ...browserProject,
    testMatch: ["<rootDir>/test/captures/**/*.test.js"],
    globalSetup: "<rootDir>/test/acceptance/support/removeStaleBuild.js"
};
