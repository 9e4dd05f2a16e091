"""The server side of the biometric lock. The lock itself is on the device."""
