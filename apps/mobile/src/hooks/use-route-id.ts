import { useLocalSearchParams } from "expo-router";

export const useRouteId = (): string => useLocalSearchParams<{ id: string }>().id;
