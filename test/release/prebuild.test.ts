import { cpSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import { join } from "node:path";

import { LANGUAGES } from "@panetally/contracts/languages";
import { beforeAll, describe, expect, test } from "vitest";

import { version } from "../../package.json";
import { MOBILE, ROOT } from "../../scripts/lib/shell.js";
import { outputOf, scratchFolder } from "../lib/scratch";

const scratch = scratchFolder();
const app = join(scratch, "apps/mobile");

const read = (path: string) => readFileSync(join(app, path), "utf8");
const list = (path: string) => readdirSync(join(app, path));
const captures = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((m) => m[1]!);
const languageOf = (tag: string) => new Intl.Locale(tag).language;

/** Two digits each for the minor version, the patch and the revision: 1.2.3 gives 1020300. */
const BUILD_NUMBER = Number(
  [...version.split("."), "0"].map((part) => part.padStart(2, "0")).join(""),
);

beforeAll(async () => {
  cpSync(join(ROOT, "package.json"), join(scratch, "package.json"));
  symlinkSync(join(ROOT, "node_modules"), join(scratch, "node_modules"), "junction");
  for (const name of ["package.json", "app.config.ts", "assets", "plugins"]) {
    cpSync(join(MOBILE, name), join(app, name), { recursive: true });
  }
  await outputOf("expo prebuild --no-install", app);
});

describe("the Android project", () => {
  const RES = "android/app/src/main/res";
  const manifest = (variant: string) => read(`android/app/src/${variant}/AndroidManifest.xml`);
  const asked = (variant: string) =>
    captures(manifest(variant), /permission\.(\w+)"(?![^>]*tools:node="remove")/g);

  test("has the app's id, name and version", () => {
    expect(read("android/app/build.gradle")).toContain("applicationId 'app.panetally'");
    expect(read("android/app/build.gradle")).toContain(`versionName "${version}"`);
    expect(read(`${RES}/values/strings.xml`)).toContain('name="app_name">Panetally<');
  });

  test("has a version code derived from the version", () => {
    expect(read("android/app/build.gradle")).toContain(`versionCode ${BUILD_NUMBER}\n`);
  });

  test("breaks text lines by advance width, as React Native measures them", () => {
    const styles = read(`${RES}/values/styles.xml`);
    const [appTheme] = captures(styles, /<style name="AppTheme"(.*?)<\/style>/gs);
    expect(appTheme).toContain('"android:useBoundsForWidth" tools:targetApi="35">false<');
    expect(styles).toContain('xmlns:tools="http://schemas.android.com/tools"');
    expect(styles).toContain('"postSplashScreenTheme">@style/AppTheme<');
    // A night variant of AppTheme would replace the whole style.
    expect(list(`${RES}/values-night`)).not.toContain("styles.xml");
  });

  test("strips the network, the microphone, push, overlays and storage from a release", () => {
    const blocked = captures(manifest("main"), /permission\.(\w+)" tools:node="remove"/g);
    expect(blocked.sort()).toEqual([
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "RECEIVE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_CONTACTS",
    ]);
    expect(asked("main")).toEqual(["READ_CONTACTS", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
    expect(manifest("main")).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"');
    expect(list("android/app/src")).not.toContain("release");
  });

  test.each(["debug", "debugOptimized"])("lets a %s build reach Metro", (variant) => {
    expect(asked(variant)).toContain("INTERNET");
  });

  test("keeps the books out of cloud backups, and takes no remote updates", () => {
    expect(manifest("main")).toContain('android:allowBackup="false"');
    expect(manifest("main")).toContain('updates.ENABLED" android:value="false"');
  });

  test("offers the ten languages", () => {
    const tags = captures(read(`${RES}/xml/locales_config.xml`), /android:name="(.+?)"/g);
    expect(tags.map(languageOf)).toEqual(LANGUAGES);
  });

  test("has the adaptive, themed and notification icons and both splash screens", () => {
    expect(read(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`)).toMatch(/<foreground.*<monochrome/s);
    expect(list(`${RES}/mipmap-xxxhdpi`)).toContain("ic_launcher_monochrome.webp");
    expect(list(`${RES}/drawable-xxxhdpi`)).toEqual([
      "notification_icon.png",
      "splashscreen_logo.png",
    ]);
    expect(list(`${RES}/drawable-night-xxxhdpi`)).toEqual(["splashscreen_logo.png"]);
  });
});

describe("the iOS project", () => {
  const info = () => read("ios/Panetally/Info.plist").replace(/>\s+</g, "><");

  test("has the app's id, name and version", () => {
    const project = read("ios/Panetally.xcodeproj/project.pbxproj");
    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.panetally"?;/);
    expect(info()).toContain("CFBundleDisplayName</key><string>Panetally<");
    expect(info()).toContain(`CFBundleShortVersionString</key><string>${version}<`);
  });

  test("has a build number derived from the version", () => {
    expect(info()).toContain(`CFBundleVersion</key><string>${BUILD_NUMBER}<`);
  });

  test("declares a single scene with Expo's scene delegate", () => {
    expect(info()).toContain("UIApplicationSupportsMultipleScenes</key><false/>");
    expect(info()).toContain("UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate<");
  });

  test("leaves the window and the start of React Native to the scene delegate", () => {
    const appDelegate = read("ios/Panetally/AppDelegate.swift");
    expect(appDelegate).toContain("AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider");
    expect(appDelegate).toContain("reactNativeFactory = factory");
    expect(appDelegate).not.toMatch(/UIWindow\(|startReactNative/);
  });

  test("asks for the camera, the photos and the contacts alone, in each language's own words", () => {
    const keys = [
      "NSCameraUsageDescription",
      "NSPhotoLibraryUsageDescription",
      "NSContactsUsageDescription",
    ];
    expect(captures(info(), /<key>(\w+UsageDescription)</g).toSorted()).toEqual(keys.toSorted());

    const [locales] = captures(info(), /CFBundleLocalizations<\/key><array>(.*?)<\/array>/g);
    const tags = captures(locales!, /<string>(.+?)</g);
    expect(tags.map(languageOf)).toEqual(LANGUAGES);

    const files = tags.map((tag) =>
      read(`ios/Panetally/Supporting/${tag}.lproj/InfoPlist.strings`),
    );
    for (const file of files) expect(captures(file, /^(\w+) = "[^"]+";$/gm)).toEqual(keys);
    const lines = files.flatMap((file) => file.split("\n"));
    expect(new Set(lines).size).toBe(lines.length);
  });

  test("writes a release's source map outside the app", () => {
    expect(read("ios/Panetally.xcodeproj/project.pbxproj")).toContain(
      'SOURCEMAP_FILE = "$(DERIVED_FILE_DIR)/main.jsbundle.map";',
    );
  });

  test("has no entitlement, for push or anything else", () => {
    expect(read("ios/Panetally/Panetally.entitlements")).not.toContain("<key>");
  });

  test("has the icon and both splash screens", () => {
    const images = "ios/Panetally/Images.xcassets";
    expect(list(`${images}/AppIcon.appiconset`)).toContain("App-Icon-1024x1024@1x.png");
    expect(list(`${images}/SplashScreenLogo.imageset`)).toEqual(
      expect.arrayContaining(["image@3x.png", "dark_image@3x.png"]),
    );
  });
});
