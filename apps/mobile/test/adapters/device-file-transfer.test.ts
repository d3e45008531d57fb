import { File } from 'expo-file-system';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { deviceFileTransfer } from '../../src/adapters/device-file-transfer';

jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
}));

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: jest.fn(), sendRequest: jest.fn(), abortRequest: jest.fn() },
}));

const REQUEST_ID = 1;
const transfer = { url: 'http://127.0.0.1/documents', token: 'token' };

describe("an upload through React Native's XMLHttpRequest", () => {
  let listenerByEvent, abortController, onProgress, result;

  beforeEach(() => {
    Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: NativeXMLHttpRequest });
    listenerByEvent = {};
    RCTNetworking.addListener.mockImplementation((eventName, listener) => {
      listenerByEvent[eventName] = listener;
      return { remove: jest.fn() };
    });
    RCTNetworking.sendRequest.mockImplementation((...parameters) =>
      parameters.find((parameter) => typeof parameter === 'function')(REQUEST_ID),
    );

    abortController = new AbortController();
    onProgress = jest.fn();
    result = deviceFileTransfer.uploadFile({
      ...transfer,
      fields: { title: 'Göğüs' },
      fileUris: ['file:///first', 'file:///second'],
      signal: abortController.signal,
      onProgress,
    });
  });

  test('has the fields, then the files in order', () => {
    const body = RCTNetworking.sendRequest.mock.lastCall.find(
      (parameter) => parameter instanceof NativeFormData,
    );

    expect(body.getParts()).toMatchObject([
      { fieldName: 'title', string: 'Göğüs' },
      { fieldName: 'file', uri: 'file:///first' },
      { fieldName: 'file', uri: 'file:///second' },
    ]);
  });

  test('reports its progress', () => {
    listenerByEvent.didSendNetworkData([REQUEST_ID, 50, 200]);

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('resolves to an error response', async () => {
    listenerByEvent.didReceiveNetworkResponse([REQUEST_ID, 415, {}, transfer.url]);
    listenerByEvent.didReceiveNetworkData([REQUEST_ID, '{}']);
    listenerByEvent.didCompleteNetworkResponse([REQUEST_ID, '', false]);

    expect(await result).toEqual({ status: 415, body: '{}' });
  });

  test('rejects when the connection is lost', async () => {
    listenerByEvent.didCompleteNetworkResponse([REQUEST_ID, 'Connection reset', false]);

    await expect(result).rejects.toThrow('without a response');
  });

  test('rejects when its signal aborts', async () => {
    abortController.abort();

    await expect(result).rejects.toThrow('without a response');
  });
});

describe('a failed download', () => {
  function downloadFile(errorMessage) {
    File.downloadFileAsync.mockRejectedValue(new Error(errorMessage));
    return deviceFileTransfer.downloadFile({ ...transfer, fileUri: 'file:///download' });
  }

  test.each([
    ['iOS', 'Unable to download a file: response has status 503'],
    ['Android', 'Unable to download a file: response has status: 503'],
  ])('resolves to the status that %s reports', async (_platform, errorMessage) => {
    expect(await downloadFile(errorMessage)).toEqual({ status: 503 });
  });

  test('rejects when it got no response', async () => {
    await expect(downloadFile('timeout')).rejects.toThrow('timeout');
  });
});
