const { rm } = require("node:fs/promises");

const { BUILD_DIRECTORY } = require("./webBuild");

module.exports = async () => {
    if (process.env.SKIP_BUILD || process.env.PREVIEW_URL) return;
    await rm(BUILD_DIRECTORY, { recursive: true, force: true });
};
