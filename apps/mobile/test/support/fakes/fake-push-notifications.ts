export function createFakePushNotifications(_device) {
  return {};
}
