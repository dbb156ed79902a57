import { isAndroid } from "../platform";

type Request = { identifier: string; content: { title: string; body: string } };

const emit = (module: string, event: string, body: object) =>
  globalThis.expo.modules[module].emit(event, body);

/** The system's side of notifications, for an app that is in front. */
export function notificationsStandIn() {
  const user = { allows: true };
  const permission = { granted: false, canAskAgain: true };
  const channels = new Map<string, object>();
  const offered = new Map<string, Request>();
  const shown: Request[] = [];
  const pending = new Map<string, Request & { trigger: object }>();
  let lastTap: object | null = null;

  return {
    user,
    permission,
    shown,
    pending,
    tap(request: Request) {
      lastTap = { notification: { request } };
      emit("ExpoNotificationsEmitter", "onDidReceiveNotificationResponse", lastTap);
    },
    modules: {
      ExpoNotificationChannelGroupManager: {},
      ExpoNotificationChannelManager: {
        setNotificationChannelAsync: async (id: string, channel: object) =>
          void channels.set(id, channel),
      },
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: async () => permission,
        requestPermissionsAsync: async () =>
          isAndroid && channels.size === 0
            ? permission
            : Object.assign(permission, { granted: user.allows, canAskAgain: user.allows }),
      },
      ExpoNotificationScheduler: {
        getAllScheduledNotificationsAsync: async () => [...pending.values()],
        cancelScheduledNotificationAsync: async (id: string) => void pending.delete(id),
        async scheduleNotificationAsync(
          id: string,
          content: Request["content"],
          trigger: { channelId: string; type?: string },
        ) {
          if (isAndroid && !channels.has(trigger.channelId)) return;
          const request = { identifier: id, content };
          if (trigger?.type === "date") return void pending.set(id, { ...request, trigger });
          offered.set(id, request);
          emit("ExpoNotificationsHandlerModule", "onHandleNotification", {
            id,
            notification: { request },
          });
        },
      },
      ExpoNotificationsHandlerModule: {
        async handleNotificationAsync(id: string, behaviour: { shouldShowBanner: boolean }) {
          if (behaviour.shouldShowBanner) shown.push(offered.get(id)!);
        },
      },
      ExpoNotificationsEmitter: {
        getLastNotificationResponse: () => lastTap,
        clearLastNotificationResponse: () => void (lastTap = null),
      },
    },
  };
}
