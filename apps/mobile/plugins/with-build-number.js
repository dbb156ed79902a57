const VERSION_PATTERN = /^(\d{1,3})\.(\d{1,2})\.(\d{1,2})$/;
const REVISION_PATTERN = /^\d{1,2}$/;

/** Version 1.2.3 with revision 4 gives 1020304. */
function getBuildNumber(version, revision) {
  const match = VERSION_PATTERN.exec(version);
  if (match === null) {
    throw new Error(`version "${version}" must be major.minor.patch, at most 999.99.99`);
  }
  if (!REVISION_PATTERN.test(revision)) {
    throw new Error(`BUILD_REVISION "${revision}" must be an integer from 0 to 99`);
  }
  const [major, minor, patch] = match.slice(1).map(Number);
  return major * 1_000_000 + minor * 10_000 + patch * 100 + Number(revision);
}

/** A store rejects a build number that it has seen. BUILD_REVISION raises it within one version. */
module.exports = (config) => {
  const buildNumber = getBuildNumber(config.version, process.env.BUILD_REVISION ?? "0");
  return {
    ...config,
    android: { ...config.android, versionCode: buildNumber },
    ios: { ...config.ios, buildNumber: String(buildNumber) },
  };
};
