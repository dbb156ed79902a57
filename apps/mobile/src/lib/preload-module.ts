/**
 * Metro evaluates a module when one of its exports is first read. This calls `getExport` in a later
 * task, so that the caller's pending requests are sent first.
 */
export async function preloadModule(getExport: () => unknown): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve));
  getExport();
}
