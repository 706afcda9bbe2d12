export interface EventSocket {
  send(text: string): void;
  close(): void;
}

export interface EventSocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

export type OpenEventSocket = (
  url: string,
  listeners: EventSocketListeners,
) => EventSocket;

export const openWebSocket: OpenEventSocket = (url, listeners) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  socket.onclose = () => listeners.onClose();
  return socket;
};
