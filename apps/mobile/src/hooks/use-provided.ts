import { use, type Context } from "react";

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error("This component must be inside the app's providers.");
  return value;
}
