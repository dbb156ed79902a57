import "expo";
import "@/features/shell/startup";

// Saves rendering the start route, which only redirects.
if (location.pathname === "/") history.replaceState(null, "", "/dashboard");

// The screens are a separate chunk, which the browser parses while the database opens.
void import("expo-router/entry");
