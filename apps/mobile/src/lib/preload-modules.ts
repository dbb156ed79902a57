/**
 * Metro evaluates a module when one of its exports is first read, so each getter in `exportGetters`
 * loads one module. They run in separate tasks, to let input and database results through.
 */
export async function preloadModules(exportGetters: ReadonlyArray<() => unknown>): Promise<void> {
  for (const getExport of exportGetters) {
    await new Promise((resolve) => setTimeout(resolve));
    getExport();
  }
}
