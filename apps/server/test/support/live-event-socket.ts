import { once } from 'node:events';
import { routes } from '@portal/contract/route-table';
import { onTestFinished } from 'vitest';

/** Opens the live event socket and resolves on its first message or its close. */
export async function openLiveEventSocket(server: { url: string }, token: string) {
  const socket = new WebSocket(server.url + routes.streamLiveEvents.path);
  onTestFinished(() => socket.close());

  const messages = [];
  socket.addEventListener('message', (event) => messages.push(JSON.parse(event.data)));
  const closeCode = once(socket, 'close').then(([event]) => event.code);

  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closeCode]);

  return { messages, closeCode };
}
