import { createRequire } from "node:module";

import type { ConfigPlugin } from "expo/config-plugins";
import { afterEach, expect, test, vi } from "vitest";

const withBuildNumber: ConfigPlugin = createRequire(import.meta.url)(
  "../../plugins/with-build-number",
);

function applyPlugin(version: string, revision?: string) {
  vi.stubEnv("BUILD_REVISION", revision);
  return withBuildNumber({ name: "Panetally", slug: "panetally", version });
}

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each([
  ["1.0.0", undefined, 1_000_000],
  ["1.0.0", "99", 1_000_099],
  ["1.0.1", undefined, 1_000_100],
  ["1.2.3", "4", 1_020_304],
  ["1.99.99", "99", 1_999_999],
  ["2.0.0", undefined, 2_000_000],
])("version %s with revision %s has build number %i", (version, revision, expected) => {
  expect(applyPlugin(version, revision)).toMatchObject({
    android: { versionCode: expected },
    ios: { buildNumber: String(expected) },
  });
});

test.each(["1.100.0", "1.0.100", "1.1.0-beta.1"])("version %s is rejected", (version) => {
  expect(() => applyPlugin(version)).toThrow(`version "${version}"`);
});

test.each(["100", "-1", "two"])("revision %s is rejected", (revision) => {
  expect(() => applyPlugin("1.0.0", revision)).toThrow(`BUILD_REVISION "${revision}"`);
});
