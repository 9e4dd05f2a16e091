/** A stand-in for the connectivity service, with a switch for airplane mode. */
export function createFakeConnectivity() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },

    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
