import type * as Phone from "./restart";

export const restartApp: typeof Phone.restartApp = async () => location.replace("/");
