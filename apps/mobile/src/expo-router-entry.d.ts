// Imported for its side effects only. The package ships no types for it.
declare module "expo-router/entry";
