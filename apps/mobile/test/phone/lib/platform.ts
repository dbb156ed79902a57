export const isAndroid = process.env.EXPO_OS === "android";
