import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';
import { deviceVideoCalls } from '../../src/adapters/device-video-calls';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-webrtc', () => ({
  permissions: { request: async () => true },
  mediaDevices: {
    getUserMedia: async () => ({
      getTracks: () => [],
      getVideoTracks: () => [],
      release: () => {},
    }),
  },
}));

// The library's JavaScript runs, and validates its arguments, over this native module.
const nativeNotifee = {
  getConstants: () => ({ ANDROID_API_LEVEL: Platform.Version }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  stopForegroundService: jest.fn(async () => {}),
};
NativeModules.NotifeeApiModule = nativeNotifee;

const requestPermission = jest.spyOn(PermissionsAndroid, 'request');
const registerService = jest.spyOn(notifee, 'registerForegroundService');
const getApiLevel = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  getApiLevel.mockReturnValue(31);
  requestPermission.mockResolvedValue('granted');
});

/** The call opens the camera and then waits for its room credentials. */
async function joinCall() {
  const call = deviceVideoCalls.createCall({
    server: { requestCredentials: () => new Promise(() => {}) },
    notification: { title: 'Video call', body: 'Tap to return.' },
    onStateChange: () => {},
  });
  void call.join('room-1');
  await flushPromises();

  return call;
}

async function leaveCall(call) {
  call.leave();
  await flushPromises();
}

async function activateApp() {
  AppState.currentState = 'active';
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
  await flushPromises();
}

test.each([
  [30, []],
  [31, ['android.permission.BLUETOOTH_CONNECT']],
])('API level %i requests %j for a headset', async (apiLevel, expectedPermissions) => {
  getApiLevel.mockReturnValue(apiLevel);

  await deviceVideoCalls.requestPermissions();

  expect(requestPermission.mock.calls.flat()).toEqual(expectedPermissions);
});

test('a denied Bluetooth permission does not prevent a call', async () => {
  requestPermission.mockResolvedValue('denied');

  expect(await deviceVideoCalls.requestPermissions()).toBe(true);
});

test('joining starts a foreground service for the camera and the microphone', async () => {
  await joinCall();

  expect(nativeNotifee.displayNotification.mock.lastCall).toMatchObject([
    {
      title: 'Video call',
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CAMERA,
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
        ],
      },
    },
  ]);
});

test('leaving stops the foreground service', async () => {
  const call = await joinCall();
  expect(nativeNotifee.stopForegroundService).not.toHaveBeenCalled();

  await leaveCall(call);

  expect(nativeNotifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('the headless task lasts until the call ends', async () => {
  const call = await joinCall();
  const [runTask] = registerService.mock.lastCall;
  const onTaskEnd = jest.fn();
  void runTask().then(onTaskEnd);
  await flushPromises();
  expect(onTaskEnd).not.toHaveBeenCalled();

  await leaveCall(call);

  expect(onTaskEnd).toHaveBeenCalled();
});

test('a call that is joined in the background starts the service when the app is active', async () => {
  AppState.currentState = 'background';
  await joinCall();
  expect(nativeNotifee.displayNotification).not.toHaveBeenCalled();

  await activateApp();

  expect(nativeNotifee.displayNotification).toHaveBeenCalledTimes(1);
});

test('a call that ends before the app is active starts no service', async () => {
  AppState.currentState = 'background';
  await leaveCall(await joinCall());

  await activateApp();

  expect(nativeNotifee.displayNotification).not.toHaveBeenCalled();
});
