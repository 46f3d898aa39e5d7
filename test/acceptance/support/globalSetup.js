const removeStaleBuild = require("./removeStaleBuild");
const { exportMissingBuild } = require("./webBuild");

module.exports = async () => {
    await removeStaleBuild();
    await exportMissingBuild();
};
