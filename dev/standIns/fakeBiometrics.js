/** A stand-in for the biometric sensor. Every prompt resolves to `outcome`, which may be a promise. */
export function createFakeBiometrics(method = 'FaceID') {
  const biometrics = {
    method,
    outcome: 'succeeded',
    promptCount: 0,

    getMethod: async () => biometrics.method,
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.outcome;
    },
  };
  return biometrics;
}
