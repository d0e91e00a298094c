import { randomUUID } from 'expo-crypto';
import { type CSSProperties, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MediaDevice, VideoPlatform, VideoViewProps } from '@/adapters/video-room';
import { DeviceCapture } from '@/adapters/webrtc/device-capture';
import type { RtcStream, WebRtcPrimitives } from '@/adapters/webrtc/primitives';
import { WebRtcVideoRoom } from '@/adapters/webrtc/webrtc-video-room';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

const primitives: WebRtcPrimitives = {
  createSessionId: randomUUID,
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  createStream: (remoteTrack: MediaStreamTrack) => new MediaStream([remoteTrack]),
  // A browser frees a stream when it is garbage collected.
  releaseStream: () => {},
  openAudioOutput() {
    const audio = Object.assign(new Audio(), { autoplay: true });
    return {
      playTrack: (remoteTrack: MediaStreamTrack) => (audio.srcObject = new MediaStream([remoteTrack])),
      close: () => (audio.srcObject = null),
    };
  },
};

/** A browser asks for permission only when a device is opened. */
async function requestPermission(device: MediaDevice): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: device === 'camera', audio: device === 'mic' });
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
    throw error;
  }
}

function VideoView({ stream, isLocal }: VideoViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream as MediaStream;
  }, [stream]);
  return <video ref={videoRef} autoPlay muted playsInline style={{ ...VIDEO_STYLE, scale: isLocal ? '-1 1' : '1' }} />;
}

/** expo-camera's browser preview leaves the camera on when it unmounts while starting, so it is not used here. */
function CameraPreview({ onError }: { onError: () => void }): ReactNode {
  const [stream, setStream] = useState<RtcStream | null>(null);
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    const capture = new DeviceCapture({
      primitives,
      kind: 'video',
      onStreamChange: async (nextStream) => setStream(nextStream),
      onLost: () => handleError(),
    });
    capture.setEnabled(true);
    return () => capture.setEnabled(false);
  }, []);
  return stream && <VideoView stream={stream} isLocal />;
}

export const browserVideo: VideoPlatform = {
  createRoom: (options) => new WebRtcVideoRoom(primitives, options),
  requestPermission,
  CameraPreview,
  VideoView,
};
