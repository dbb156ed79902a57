const { withXcodeProject } = require("expo/config-plugins");

/** With a source map, as on Android, Hermes leaves 1.5 MB of debug tables out of the bytecode. */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const map = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    mod.modResults.addBuildProperty("SOURCEMAP_FILE", map, "Release");
    return mod;
  });
