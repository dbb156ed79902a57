import { eventually, type App } from "./lib/app";
import { phoneTest } from "./lib/phone-test";
import { addClientAndJob } from "./lib/steps";

const TAB_TITLES = ["", "Dashboard", "Jobs", "Clients", "Inventory", "More"];

/** Compares the titles of the native screens above the tabs, which is where Back and a swipe lead. */
function expectStack(app: App, expectedTitles: ReadonlyArray<string>) {
  return eventually(() => {
    const [stack] = app.views(({ type }) => type === "RNSScreenStack");
    const headers = stack!.findAll(({ type }) => type === "RNSScreenStackHeaderConfig");
    const titles = headers.map(({ props }) => props.title);
    expect(titles.filter((title) => !TAB_TITLES.includes(title))).toEqual(expectedTitles);
  });
}

async function writeQuote(app: App) {
  await app.launch();
  await addClientAndJob(app);
  await app.tap("action-next", "Write quote");
  await app.fill({ description: "Sealed unit", unitPrice: "150" });
  await app.tap("save");
}

async function deleteRecord(app: App, screenTitle: string) {
  await app.header(screenTitle);
  await app.tap("action-delete");
  await app.tap("confirm");
}

phoneTest("deleting a job removes its screens and its quote from the history", async (app) => {
  await writeQuote(app);
  await app.tap("open-client");
  await app.tap("row", "Kitchen window");
  await expectStack(app, ["Client", "Job", "Quote", "Client", "Job"]);

  await deleteRecord(app, "Job");

  await expectStack(app, ["Client"]);
});

phoneTest("deleting a quote leaves its job in the history", async (app) => {
  await writeQuote(app);
  await app.tap("open-client");
  await app.tap("row", "Kitchen window");
  await app.tap("row", "QUO-0001");

  await deleteRecord(app, "Quote");

  await expectStack(app, ["Client", "Job", "Client", "Job"]);
});
