import { useFocusEffect, useNavigation } from "expo-router";
import { CommonActions, useRoute } from "expo-router/react-navigation";
import { useCallback, useSyncExternalStore } from "react";
import { Platform } from "react-native";

import { goBack } from "@/lib/go-back";
import { findObsoleteRoutes, type RouteMatcher } from "@/lib/obsolete-routes";
import { createStore } from "@/lib/store";

const deletedRouteKeys = createStore<ReadonlyArray<string>>([]);

export const isRouteDeleted = (routeKey: string): boolean =>
  deletedRouteKeys.get().includes(routeKey);

/**
 * Returns the function to call after a deletion. It removes every route that `showsRecord` matches
 * from the history, and opens `fallbackPath` if no route remains.
 */
export function useLeaveDeleted(): (showsRecord: RouteMatcher, fallbackPath: string) => void {
  const navigation = useNavigation();
  return (showsRecord, fallbackPath) => {
    const state = navigation.getState();
    const topRoute = state?.routes.at(-1);
    if (state === undefined || topRoute === undefined) return;
    const obsoleteKeys = findObsoleteRoutes(state.routes, showsRecord).map(({ key }) => key);
    deletedRouteKeys.set([...deletedRouteKeys.get(), ...obsoleteKeys]);

    const routes = state.routes.filter((route) => route === topRoute || !isRouteDeleted(route.key));
    // The stack has to mirror a browser's history, whose entries cannot be removed.
    if (Platform.OS !== "web" && routes.length < state.routes.length) {
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    }
    if (isRouteDeleted(topRoute.key)) goBack(fallbackPath);
  };
}

/**
 * Returns whether the current route was deleted. If a browser's history returns to such a route,
 * this goes one step further back.
 */
export function useSkipDeletedRoute(fallbackPath: string): boolean {
  const { key } = useRoute();
  useFocusEffect(
    useCallback(() => {
      if (!isRouteDeleted(key)) return;
      // The router must record the first step, or it moves the browser's history only once.
      const timer = setTimeout(() => goBack(fallbackPath));
      return () => clearTimeout(timer);
    }, [key, fallbackPath]),
  );
  return useSyncExternalStore(deletedRouteKeys.subscribe, () => isRouteDeleted(key));
}
