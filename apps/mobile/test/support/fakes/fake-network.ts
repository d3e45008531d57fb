interface RequestFault {
  method: string;
  pathPattern: RegExp;
  /**
   * `requestLost` fails before the server sees the request, `responseLost` after it has responded.
   * `refused` gives a proxy's 403 page.
   */
  stage: 'requestLost' | 'responseLost' | 'refused';
  /** Leaves the request pending instead of rejecting it, as when the app is killed. */
  isPending?: boolean;
  /** The request is rejected only after this has resolved. */
  delay?: Promise<void>;
}

interface GetInterceptor {
  pathPattern: RegExp;
  respond: (sendRequest: () => Promise<Response>) => Promise<Response>;
}

/** Passes requests to the real server, unless a test disconnects it or injects a fault. */
export class FakeNetwork {
  /** Every request that the app started, as `METHOD /path?query`. */
  readonly requests: string[] = [];
  readonly #listeners = new Set<(isConnected: boolean) => void>();
  readonly #sockets = new Set<WebSocket>();
  readonly #readySockets = new Set<WebSocket>();
  #faults: RequestFault[] = [];
  #interceptors: GetInterceptor[] = [];
  #isConnected = true;

  get hasReadySocket() {
    return [...this.#readySockets].some((socket) => socket.readyState === WebSocket.OPEN);
  }

  setConnected(isConnected: boolean) {
    this.#isConnected = isConnected;
    if (!isConnected) this.#sockets.forEach((socket) => socket.close());
    this.#listeners.forEach((listener) => listener(isConnected));
  }

  /** Applies `fault` to the next matching request. */
  injectFault(fault: RequestFault) {
    this.#faults.push(fault);
  }

  /** Answers every matching GET request until the returned function is called. */
  interceptGets(pathPattern: RegExp, respond: GetInterceptor['respond']) {
    const interceptor = { pathPattern, respond };
    this.#interceptors.unshift(interceptor);

    return () => {
      this.#interceptors = this.#interceptors.filter((other) => other !== interceptor);
    };
  }

  /** Replaces the value of each JSON property in `valueByName`, at any depth. */
  rewriteResponses(pathPattern: RegExp, valueByName: Record<string, unknown>) {
    return this.interceptGets(pathPattern, async (sendRequest) => {
      const response = await sendRequest();
      const body = JSON.parse(await response.text(), (name, value) => valueByName[name] ?? value);
      return Response.json(body, { status: response.status });
    });
  }

  /** Delays every matching GET request until the returned function is called. */
  delayGets(pathPattern: RegExp) {
    const { promise, resolve } = Promise.withResolvers<void>();
    this.interceptGets(pathPattern, (sendRequest) => promise.then(sendRequest));
    return resolve;
  }

  /** Each later socket is ready at once, and then reports nothing. */
  muteLiveEvents() {
    this.openWebSocket = () => {
      const socket = { close: () => {} };
      queueMicrotask(() => socket.onmessage({ data: '{"type":"ready"}' }));
      return socket;
    };
  }

  /** Delivers `message` to the open sockets as if the server had sent it. */
  receiveLiveMessage(message: object) {
    this.#sockets.forEach((socket) => socket.onmessage?.({ data: JSON.stringify(message) }));
  }

  fetch = async (url: string, init: RequestInit) => {
    const { pathname, search } = new URL(url);
    this.requests.push(`${init.method} ${pathname}${search}`);
    if (!this.#isConnected) throw new TypeError('Network request failed');

    const interceptor = this.#interceptors.find(({ pathPattern }) => pathPattern.test(pathname));
    if (interceptor && init.method === 'GET') return interceptor.respond(() => fetch(url, init));

    const fault = this.#faults.find(
      ({ method, pathPattern }) => method === init.method && pathPattern.test(pathname),
    );
    if (!fault) return fetch(url, init);

    this.#faults = this.#faults.filter((otherFault) => otherFault !== fault);
    if (fault.stage === 'refused') return new Response('Forbidden', { status: 403 });
    if (fault.stage === 'responseLost') await fetch(url, init);
    await fault.delay;
    if (fault.isPending) await new Promise(() => {});
    throw new TypeError('Network request failed');
  };

  openWebSocket = (url: string) => {
    const socket = new WebSocket(url);
    this.#sockets.add(socket);
    socket.addEventListener('message', () => this.#readySockets.add(socket));
    if (!this.#isConnected) socket.close();

    return socket;
  };

  subscribeToConnectivity = (listener: (isConnected: boolean) => void) => {
    this.#listeners.add(listener);
    listener(this.#isConnected);
    return () => this.#listeners.delete(listener);
  };
}
