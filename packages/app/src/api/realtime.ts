import {
  type ClientFrame,
  CLOSE_UNAUTHORIZED,
  HEARTBEAT_MS,
  type Hint,
  REALTIME_PATH,
  type ServerFrame,
  type Topic,
} from '@haulyard/core/contract/realtime';
import { useEffect, useEffectEvent } from 'react';
import { connection } from './connection';
import { renew, session } from './session';
import { refreshTopicsSoon } from './topics';

const listeners = new Set<(hint: Hint) => void>();

/** Hears the hints of `topic` that carry their own data, such as positions and chat. These cause no refetch. */
export function useLive<Data>(topic: Topic, handler: (data: Data, id: string | undefined) => void): void {
  const hear = useEffectEvent(handler);
  useEffect(() => {
    const listener = (hint: Hint): void => {
      if (hint.topic === topic) hear(hint.data as Data, hint.id);
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [topic]);
}

function deliver(hints: Hint[]): void {
  refreshTopicsSoon(hints.filter((hint) => hint.data === undefined).map((hint) => hint.topic));
  for (const hint of hints) if (hint.data !== undefined) for (const listener of listeners) listener(hint);
}

/** Keeps the socket open until the function it returns is called. */
export function connectRealtime({
  onReady,
  onLost,
}: {
  onReady: () => void;
  onLost: () => void;
}): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let sentToken: string | undefined;
  let failures = 0;

  function drop(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = sentToken = undefined;
  }

  function retry(): void {
    drop();
    if (failures === 0) onLost();
    // The jitter keeps a fleet from returning all at once after a restart.
    timer = setTimeout(open, Math.min(30_000, 500 * 2 ** failures++) * (0.5 + Math.random() / 2));
  }

  function sendToken(): void {
    const token = session.get().tokens?.accessToken;
    if (!token || token === sentToken || socket?.readyState !== WebSocket.OPEN) return;
    sentToken = token;
    socket.send(JSON.stringify({ token } satisfies ClientFrame));
  }

  function expectHeartbeat(): void {
    clearTimeout(timer);
    timer = setTimeout(retry, HEARTBEAT_MS * 2);
  }

  function open(): void {
    drop();
    socket = new WebSocket(session.get().server.replace(/^http/, 'ws') + REALTIME_PATH);
    expectHeartbeat();
    socket.onopen = sendToken;
    socket.onmessage = ({ data }) => {
      expectHeartbeat();
      const frame = JSON.parse(data) as ServerFrame;
      if (frame.type === 'hints') return deliver(frame.hints);
      failures = 0;
      onReady();
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_UNAUTHORIZED && sentToken) renew(sentToken).catch(() => {});
      retry();
    };
  }

  open();
  const stops = [
    session.subscribe(sendToken),
    connection.subscribe(() => connection.get().state === 'online' && !socket && open()),
    drop,
  ];
  return () => stops.forEach((stop) => stop());
}
