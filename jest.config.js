const { componentProject, nodeProject } = require("./test/support/jestProjects");

module.exports = {
    testTimeout: 30000,
    projects: [
        {
            ...nodeProject,
            displayName: "node",
            testMatch: ["<rootDir>/test/{dev,services,state,utils}/**/*.test.js"]
        },
        {
            ...componentProject,
            displayName: "components",
            testMatch: ["<rootDir>/test/{components,device,hooks}/**/*.test.js"]
        }
    ]
};
