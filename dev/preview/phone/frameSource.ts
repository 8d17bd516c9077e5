import type {CameraTarget} from './device';

export type Frame = HTMLImageElement | HTMLVideoElement;

interface FrameSource {
  /** Resolves with `null` while there is nothing to see. */
  captureFrame: () => Promise<Frame | null>;
  close?: () => void;
}

const openWebcam = async (): Promise<FrameSource> => {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment'},
  });
  const video = document.createElement('video');
  video.muted = true;
  video.playsInline = true;
  video.srcObject = stream;
  await video.play();
  video.width = video.videoWidth;
  video.height = video.videoHeight;
  return {
    captureFrame: async () => video,
    close: () => stream.getTracks().forEach(track => track.stop()),
  };
};

const loadImage = async (url: string | null): Promise<Frame | null> => {
  if (url === null) {
    return null;
  }
  const image = new Image();
  image.src = url;
  await image.decode();
  return image;
};

export const openFrameSource = async (
  target: CameraTarget,
): Promise<FrameSource> => {
  switch (target.kind) {
    case 'webcam':
      return openWebcam();
    case 'image':
      return {captureFrame: () => loadImage(target.getImageUrl())};
    case 'nothing':
      return {captureFrame: async () => null};
  }
};
