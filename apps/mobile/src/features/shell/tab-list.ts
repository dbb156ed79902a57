/** `icon` is the kit's; `sf` and `md` are the system's own symbols for the native tab bars. */
export const TABS = [
  { name: "dashboard", icon: "dashboard", sf: "square.grid.2x2", md: "dashboard" },
  { name: "jobs", icon: "job", sf: "wrench.and.screwdriver", md: "build" },
  { name: "clients", icon: "clients", sf: "person.2", md: "group" },
  { name: "inventory", icon: "stock", sf: "shippingbox", md: "package_2" },
  { name: "more", icon: "more", sf: "ellipsis", md: "more_horiz" },
] as const;
