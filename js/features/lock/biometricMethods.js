const METHOD_DESCRIPTIONS = {
  FaceID: {name: 'Face ID', icon: 'face-recognition'},
  TouchID: {name: 'Touch ID', icon: 'fingerprint'},
  // Android does not report which sensor it uses.
  Biometrics: {name: 'biometrics', icon: 'fingerprint'},
};

/** Returns `{name, icon}`. `method` is null during a lockout, and after the user removes their enrollment. */
export function describeMethod(method) {
  return METHOD_DESCRIPTIONS[method ?? 'Biometrics'];
}
