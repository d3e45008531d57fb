export function createFakeBiometrics(_device) {
  return {};
}
