import { startup } from "@/features/shell/startup";

// Saves rendering the start route, which only redirects.
if (location.pathname === "/") history.replaceState(null, "", "/dashboard");

// A browser cannot start the SQLite worker while the main thread is busy. `lookStore` is first set
// after the worker was requested, so the router and the database then load in parallel.
const unsubscribe = startup.lookStore.subscribe(() => {
  unsubscribe();
  require("expo-router/entry");
});
