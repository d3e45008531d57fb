interface RequestFault {
  method: string;
  pathPattern: RegExp;
  /** `requestLost` fails before the server sees the request, `responseLost` after it has responded. */
  stage: 'requestLost' | 'responseLost';
  /** Leaves the request pending instead of rejecting it, as when the app is killed. */
  isPending?: boolean;
}

/** Passes requests to the real server, unless a test disconnects it or injects a fault. */
export class FakeNetwork {
  /** Every request that the app started, as `METHOD /path?query`. */
  readonly requests: string[] = [];
  readonly #listeners = new Set<(isConnected: boolean) => void>();
  readonly #sockets = new Set<WebSocket>();
  #faults: RequestFault[] = [];
  #isConnected = true;

  setConnected(isConnected: boolean) {
    this.#isConnected = isConnected;
    if (!isConnected) this.#sockets.forEach((socket) => socket.close());
    this.#listeners.forEach((listener) => listener(isConnected));
  }

  /** Applies `fault` to the next matching request. */
  injectFault(fault: RequestFault) {
    this.#faults.push(fault);
  }

  fetch = async (url: string, init: RequestInit) => {
    const { pathname, search } = new URL(url);
    this.requests.push(`${init.method} ${pathname}${search}`);
    if (!this.#isConnected) throw new TypeError('Network request failed');

    const fault = this.#faults.find(
      ({ method, pathPattern }) => method === init.method && pathPattern.test(pathname),
    );
    if (!fault) return fetch(url, init);

    this.#faults = this.#faults.filter((otherFault) => otherFault !== fault);
    if (fault.stage === 'responseLost') await fetch(url, init);
    if (fault.isPending) await new Promise(() => {});
    throw new TypeError('Network request failed');
  };

  openWebSocket = (url: string) => {
    const socket = new WebSocket(url);
    this.#sockets.add(socket);
    if (!this.#isConnected) socket.close();

    return socket;
  };

  subscribeToConnectivity = (listener: (isConnected: boolean) => void) => {
    this.#listeners.add(listener);
    listener(this.#isConnected);
    return () => this.#listeners.delete(listener);
  };
}
