/** The navigator already hears every way back that a phone has. Returns the way to stop. */
export const holdBrowserBack: (ask: (leave: () => void) => void) => () => void = () => () => {};
