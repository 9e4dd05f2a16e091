export const connectivity = {
  subscribe(listener) {
    const reportStatus = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportStatus, {signal: controller.signal});
    window.addEventListener('offline', reportStatus, {signal: controller.signal});
    reportStatus();
    return () => controller.abort();
  },
};
