import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import type { CodeReaderProps } from './abilities';

const FRAME_MS = 100;

export function CodeReader({ onRead, onFail }: CodeReaderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const read = useEffectEvent(onRead);
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    let open = true;
    async function scan(player: HTMLVideoElement): Promise<void> {
      const { QRCanvas, rearCamera } = await import('qr/dom.js');
      const canvas = new QRCanvas();
      const camera = await rearCamera(player);
      try {
        while (open) {
          const text = await camera.readFrame(canvas, true);
          if (open && typeof text === 'string') return read(text);
          await new Promise((resolve) => setTimeout(resolve, FRAME_MS, null));
        }
      } finally {
        camera.stop();
      }
    }
    scan(video.current!).catch(() => open && fail());
    return () => void (open = false);
  }, []);
  return (
    <video
      ref={video}
      muted
      aria-label="Camera"
      style={{ width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
