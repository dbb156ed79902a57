import { join } from "node:path";

import type * as Library from "@testing-library/react-native/pure";
import type { ReactTestInstance } from "react-test-renderer";

import type { Device } from "./device";
import { emit } from "./native/system";
import type { NativeTextInput } from "./native/text-input";
import { isAndroid } from "./platform";

const ROUTES = join(__dirname, "../../../app");
// Counted in tries rather than in seconds, so that a busy machine gets longer.
const TRIES = 500;
const DEFAULT_TAP_INTERVAL_MS = 1000;

type Text = string | RegExp;

export async function eventually<Value>(check: () => Value) {
  for (let tries = 1; ; tries++) {
    await new Promise((resolve) => setTimeout(resolve, 20));
    try {
      return check();
    } catch (error) {
      if (tries === TRIES) throw error;
    }
  }
}

const textOf = (node: ReactTestInstance | string): string =>
  typeof node === "string" ? node : node.children.map(textOf).join("");

const holds = (node: ReactTestInstance, text: Text) =>
  typeof text === "string" ? textOf(node).includes(text) : text.test(textOf(node));

/** The native views in sight. Covered screens and the other tabs stay mounted. */
function inSight(node: ReactTestInstance | string): ReactTestInstance[] {
  if (typeof node === "string") return [];
  const { type, props, children } = node;
  const isNative = typeof type === "string";
  if (isNative && type !== "Text" && children.some((child) => typeof child === "string")) {
    throw new Error(`A phone cannot draw text outside Text: "${textOf(node)}"`);
  }
  if (props["aria-hidden"] || (props.screenKey && props.pointerEvents === "none")) return [];
  return [...(isNative ? [node] : []), ...children.flatMap(inSight)];
}

/** The app's real tree on a device, driven as a user would. */
export class App {
  private library?: typeof Library;
  private root?: ReturnType<typeof Library.render>;
  private tapTimestampMs = 0;

  constructor(private readonly device: Device) {}

  async launch() {
    await this.kill();
    this.device.boot();
    this.library = require("@testing-library/react-native/pure");
    const { createElement } = require("react");
    const { ExpoRoot } = require("expo-router");
    const { requireContext } = require("expo-router/internal/testing");
    this.root = this.library!.render(createElement(ExpoRoot, { context: requireContext(ROUTES) }));
    await this.sees(/\S/);
  }

  async kill() {
    this.root?.unmount();
    this.root = undefined;
    await eventually(this.device.sqlite.closeAll);
  }

  views(matches: (view: ReactTestInstance) => unknown) {
    const all = inSight(this.root!.UNSAFE_root);
    const modal = all.find(({ type }) => type === "Modal");
    return (modal ? inSight(modal) : all).filter(matches);
  }

  /** The last such view, once there is one. */
  view(wanted: string, matches: (view: ReactTestInstance) => unknown) {
    return eventually(() => {
      const view = this.views(matches).at(-1);
      if (view) return view;
      const words = this.views(({ type }) => type === "Text").map(textOf);
      throw new Error(`Found no ${wanted}. The screen reads: ${words.join(" | ")}`);
    });
  }

  id(testId: string, text: Text = "") {
    return this.view(
      `${testId} ${text}`,
      (view) => view.props.testID === testId && holds(view, text),
    );
  }

  native(name: string) {
    return this.view(name, ({ type }) => type === name);
  }

  header(title: string) {
    return this.view(
      `header "${title}"`,
      ({ type, props }) => type === "RNSScreenStackHeaderConfig" && props.title === title,
    );
  }

  sees(text: Text) {
    return this.view(`"${text}"`, (view) => view.type === "Text" && holds(view, text));
  }

  doesNotSee(text: Text) {
    return eventually(() =>
      expect(this.views((view) => view.type === "Text" && holds(view, text)).length).toBe(0),
    );
  }

  send(view: ReactTestInstance, event: string, nativeEvent: object = {}) {
    this.library!.act(() => void view.props[event]({ nativeEvent }));
  }

  async tap(testId: string, text?: Text) {
    this.tapElement(await this.id(testId, text));
  }

  /** For a record's option, whose test id has the record's id. */
  async tapOption(text: Text) {
    this.tapElement(
      await this.view(
        `option "${text}"`,
        (view) => view.props.role === "radio" && holds(view, text),
      ),
    );
  }

  async tapText(text: Text) {
    this.tapElement(await this.sees(text));
  }

  /** `intervalMs` is the simulated time since the previous tap. All taps have the same coordinates. */
  tapElement(element: ReactTestInstance, { intervalMs = DEFAULT_TAP_INTERVAL_MS } = {}) {
    this.tapTimestampMs += intervalMs;
    this.library!.fireEvent.press(element, {
      nativeEvent: { pageX: 100, pageY: 300 },
      timeStamp: this.tapTimestampMs,
    });
  }

  async findInput(testId: string): Promise<NativeTextInput> {
    return (await this.id(testId)).parent!.instance;
  }

  /** Types at the current selection, one key at a time. */
  async typeText(testId: string, text: string) {
    for (const character of text) await this.composeText(testId, [character]);
  }

  /** Types through an input method: each stage replaces the previous one, and the last is committed. */
  async composeText(testId: string, stages: readonly string[]) {
    for (const [index, stage] of stages.entries()) {
      const input = await this.findInput(testId);
      this.library!.act(() => input.insertText(stage, { isComposing: index < stages.length - 1 }));
    }
  }

  /** Replaces the text of the input that `view` belongs to. */
  replaceText(view: ReactTestInstance, text: string) {
    const input: NativeTextInput = view.parent!.instance;
    input.selectAll();
    this.library!.act(() => input.insertText(text));
  }

  async fill(fields: Record<string, string>) {
    for (const [name, value] of Object.entries(fields))
      this.replaceText(await this.id(`field-${name}`), value);
  }

  async openTab(title: string) {
    const bar = await this.view("tab bar", ({ props }) => props.onTabSelected);
    const [tab] = bar.findAll(({ props }) => props.screenKey && props.title === title);
    this.send(bar, "onTabSelected", {
      selectedScreenKey: tab!.props.screenKey,
      provenance: bar.props.navStateRequest.baseProvenance + 1,
      actionOrigin: "user",
    });
    await this.view(`${title} tab`, ({ props }) => props.screenKey && props.title === title);
  }

  /** Android's back button. On iOS, the header's button or a swipe, which a screen can hold back. */
  async back() {
    if (isAndroid) return eventually(() => emit("hardwareBackPress"));
    const screen = await this.native("RNSScreen");
    const event = screen.props.preventNativeDismiss ? "onNativeDismissCancelled" : "onDismissed";
    this.send(screen, event, { dismissCount: 1 });
  }
}
