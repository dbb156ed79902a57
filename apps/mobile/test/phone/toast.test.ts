import type { ReactTestInstance } from "react-test-renderer";

import type { App } from "./lib/app";
import { phoneTest } from "./lib/phone-test";
import { addPhotos, SHOT } from "./lib/photo-steps";
import { isAndroid } from "./lib/platform";
import { addClientAndJob } from "./lib/steps";

const TOP_INSET = 59;
// A Material toolbar is 56 high. Under a Dynamic Island, UIKit's bar of 44 starts at about 54.
const HEADER_BOTTOM = isAndroid ? TOP_INSET + 56 : 98;
const LONGER_THAN_A_SUCCESS_MS = 3000;

const showToast = (message: string, tone?: "danger") =>
  require("../../src/lib/toast-queue").toast(message, tone);

const getStyle = (view: ReactTestInstance) =>
  require("react-native").StyleSheet.flatten(view.props.style) ?? {};

function setAppState(state: "active" | "background") {
  const { AppState } = require("react-native");
  AppState.currentState = state;
  for (const [event, listener] of AppState.addEventListener.mock.calls) {
    if (event === "change") listener(state);
  }
}

const getToastFrame = (app: App) => app.view("toast frame", ({ props }) => props.role === "alert");

phoneTest("a toast ends within the native header", async (app) => {
  await app.launch();
  const [window] = app.views(({ type }) => type === "RNCSafeAreaProvider");
  app.send(window!, "onInsetsChange", {
    frame: { x: 0, y: 0, width: 390, height: 800 },
    insets: { top: TOP_INSET, right: 0, bottom: 34, left: 0 },
  });

  showToast("Saved");

  const { top, minHeight } = getStyle(await getToastFrame(app));
  expect(top + minHeight).toBeLessThanOrEqual(HEADER_BOTTOM);
});

phoneTest("an error taller than the header is limited to two unscaled lines", async (app) => {
  await app.launch();
  showToast("A long error", "danger");

  app.send(await getToastFrame(app), "onLayout", { layout: { height: 128 } });

  const { props } = await app.sees("A long error");
  expect(props).toMatchObject({ allowFontScaling: false, numberOfLines: 2 });
});

phoneTest("a success waits for the error before it", async (app) => {
  await app.launch();

  showToast("Not shared", "danger");
  showToast("Saved");

  await app.id("error", "Not shared");
  await app.id("toast", "Saved");
});

phoneTest("an error does not expire while the app is in the background", async (app) => {
  await app.launch();
  setAppState("background");
  showToast("Not shared", "danger");
  showToast("Saved");
  await new Promise((resolve) => setTimeout(resolve, LONGER_THAN_A_SUCCESS_MS));

  setAppState("active");

  await app.id("error", "Not shared");
});

phoneTest("an error does not expire under the photo viewer", async (app, { photos }) => {
  await app.launch();
  await addClientAndJob(app);
  await addPhotos(app, photos, "camera", [SHOT]);
  await app.tap("photo");
  await app.native("Modal");
  showToast("Not added", "danger");
  showToast("Saved");
  await new Promise((resolve) => setTimeout(resolve, LONGER_THAN_A_SUCCESS_MS));

  await app.tap("close");

  await app.id("error", "Not added");
});
