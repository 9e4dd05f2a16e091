/* eslint-env browser */

/** A stand-in for Face ID on the development website: OK is a recognized face, and Cancel cancels the prompt. */
export const dialogBiometrics = {
  getMethod: async () => 'FaceID',
  async authenticate(promptMessage) {
    // The dialog blocks rendering, so the lock screen is drawn first.
    await new Promise((resolve) => setTimeout(resolve, 300));
    // eslint-disable-next-line no-alert -- It stands in for a system dialog.
    return window.confirm(`Simulated Face ID: ${promptMessage}`) ? 'succeeded' : 'cancelled';
  },
};
