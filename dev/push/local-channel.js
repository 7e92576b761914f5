/** A PushChannel with no vendor behind it. `emit(route)` plays the arrival of a push. */
export function localChannel(address) {
  const handlers = [];
  return {
    registered: false,

    async register() {
      this.registered = true;
      return address;
    },

    onRoute(handler) {
      handlers.push(handler);
    },

    async unregister() {
      this.registered = false;
    },

    emit: (route) => Promise.all(handlers.map((handler) => handler(route))),
  };
}
