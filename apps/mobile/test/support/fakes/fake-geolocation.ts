/** The permission has not been requested yet, and the user grants it. */
export function createFakeGeolocation() {
  const geolocation = {
    permission: 'requestable',
    permissionAfterRequest: 'granted',
    position: { latitude: 39.9, longitude: 32.86 },

    getPermission: async () => geolocation.permission,
    requestPermission: jest.fn(async () => {
      geolocation.permission = geolocation.permissionAfterRequest;
      return geolocation.permission === 'granted';
    }),
    findPosition: async () => geolocation.position,
  };
  return geolocation;
}
