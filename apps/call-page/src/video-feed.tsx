import { useEffect, useRef, type ReactNode } from 'react';

interface VideoFeedProps {
  stream: MediaStream;
  label: string;
  isLocal?: boolean;
}

export function VideoFeed({ stream, label, isLocal }: VideoFeedProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      aria-label={label}
      className={isLocal ? 'local' : 'remote'}
      muted={isLocal}
      autoPlay
      playsInline
    />
  );
}
