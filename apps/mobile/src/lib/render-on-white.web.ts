import type * as Phone from "./render-on-white";

export const renderOnWhite: typeof Phone.renderOnWhite = (context, size) =>
  context
    .resize(size)
    .extent({ ...size, backgroundColor: "white" })
    .renderAsync();
