import ReactNativeBiometrics from 'react-native-biometrics';

// With allowDeviceCredentials, the library reports a sensor on any device that has a passcode.
const sensor = new ReactNativeBiometrics();
// The device passcode is the only fallback that works offline.
const sensorOrPasscode = new ReactNativeBiometrics({allowDeviceCredentials: true});

/** @type {import('../../state/services').Biometrics} */
export const biometrics = {
  async getMethod() {
    const {available, biometryType} = await sensor.isSensorAvailable();
    return available ? biometryType : null;
  },

  async authenticate(promptMessage) {
    try {
      const {success} = await sensorOrPasscode.simplePrompt({promptMessage});
      return success ? 'succeeded' : 'cancelled';
    } catch {
      // The library rejects after a lockout, and when the system interrupts the prompt.
      return 'failed';
    }
  },
};
