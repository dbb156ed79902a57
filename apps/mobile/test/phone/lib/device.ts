import { narrowToHermes } from "./hermes";
import { createContactsStandIn } from "./native/contacts";
import { filesStandIn } from "./native/files";
import { notificationsStandIn } from "./native/notifications";
import { photosStandIn } from "./native/photos";
import { sqliteStandIn } from "./native/sqlite";
import { systemStandIn } from "./native/system";
import { createTextInputStandIn } from "./native/text-input";

const RENDERER = "react-native/Libraries/ReactNative/RendererProxy";

/** Everything below JavaScript: it outlives a restart of the app. */
export class Device {
  readonly contacts = createContactsStandIn();
  readonly files = filesStandIn();
  readonly notifications = notificationsStandIn();
  readonly photos = photosStandIn();
  readonly sqlite = sqliteStandIn();
  readonly system = systemStandIn();
  readonly textInput = createTextInputStandIn();

  inExpoGo = false;

  /** Forgets every loaded module, and puts the stand-ins where a phone puts its native modules. */
  boot() {
    const { contacts, files, notifications, photos, sqlite, system, textInput } = this;
    jest.resetModules();
    narrowToHermes();
    jest.dontMock("expo-modules-core");
    jest.dontMock("expo-file-system/legacy");
    jest.dontMock("react-native/Libraries/Utilities/useColorScheme");
    jest.doMock("@react-native-async-storage/async-storage", () => system.storage);
    // The test renderer makes no native views, so it has no tags to give.
    jest.doMock(RENDERER, () => ({
      findNodeHandle: () => 1,
      dispatchCommand: textInput.dispatchCommand,
    }));
    textInput.install();
    jest.doMock("expo/devtools", () => ({ getDevToolsPluginClientAsync: async () => null }));

    const { expo } = globalThis;
    expo.reloadAppAsync = system.reload;
    for (const { modules } of [contacts, files, notifications, photos, sqlite, system]) {
      for (const [name, members] of Object.entries(modules)) {
        expo.modules[name] = Object.assign(new expo.NativeModule(), members, {
          __expo_module_name__: name,
        });
      }
    }
    const { NativeModules } = require("react-native");
    for (const [name, value] of Object.entries(system.turboModules)) {
      Object.defineProperty(NativeModules, name, { configurable: true, value });
    }
    if (!this.inExpoGo) {
      delete NativeModules.ExpoGo;
      delete require("expo-modules-core").NativeModulesProxy.ExpoGo;
    }
  }
}
