type StackRoute = {
  readonly key: string;
  readonly name: string;
  readonly params?: { readonly id?: string; readonly jobId?: string };
};

export type RouteMatcher = (route: StackRoute) => boolean;

/** Matches a record's own route and those nested under it, such as its edit form. */
export const matchRecordRoutes =
  (id: string): RouteMatcher =>
  ({ params }) =>
    params?.id === id;

/** Also matches the forms for a new invoice or expense of that job, and any cut plan, since the job's plans go with it. */
export const matchJobRoutes =
  (jobId: string): RouteMatcher =>
  ({ name, params }) =>
    params?.id === jobId || params?.jobId === jobId || name === "cut-plans/[id]";

/** A quote's routes carry the id of its job. */
export const matchQuoteRoutes =
  (jobId: string): RouteMatcher =>
  ({ name, params }) =>
    params?.id === jobId && name.startsWith("jobs/[id]/quote/");

const isSameRecordScreen = (left: StackRoute, right: StackRoute): boolean =>
  left.name === right.name && left.params?.id !== undefined && left.params.id === right.params?.id;

/** The routes that `showsRecord` matches, and any that would then lie directly on a copy of itself. */
export function findObsoleteRoutes(
  routes: ReadonlyArray<StackRoute>,
  showsRecord: RouteMatcher,
): ReadonlyArray<StackRoute> {
  const keptRoutes: Array<StackRoute> = [];
  for (const route of routes) {
    const previousRoute = keptRoutes.at(-1);
    const isDuplicate = previousRoute !== undefined && isSameRecordScreen(previousRoute, route);
    if (!showsRecord(route) && !isDuplicate) keptRoutes.push(route);
  }
  return routes.filter((route) => !keptRoutes.includes(route));
}
