/** An address book whose picker returns `picked`, or is cancelled while that is null. */
export function createContactsStandIn() {
  const state: { isAllowed: boolean; picked: object | null } = { isAllowed: true, picked: null };
  class Contact {
    static presentPicker = async () => state.picked && new Contact();
    getDetails = async () => state.picked;
  }
  return {
    state,
    modules: {
      ExpoContactsNext: {
        Contact,
        requestPermissionsAsync: async () => ({ granted: state.isAllowed }),
      },
    },
  };
}
