import jsQR from 'jsqr';

import type {CameraTarget} from './device';
import {type Frame, openFrameSource} from './frameSource';

const FRAME_INTERVAL_MS = 100;

interface ScanOptions {
  target: CameraTarget;
  context: CanvasRenderingContext2D;
  signal: AbortSignal;
  onDecode: (text: string) => void;
}

const drawFrame = (context: CanvasRenderingContext2D, frame: Frame | null) => {
  // Setting the size also clears the previous frame.
  context.canvas.width = frame?.width ?? 1;
  context.canvas.height = frame?.height ?? 1;
  if (frame) {
    context.drawImage(frame, 0, 0);
  }
};

const decodeQrCode = (context: CanvasRenderingContext2D) => {
  const {width, height} = context.canvas;
  const {data} = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height, {inversionAttempts: 'dontInvert'})?.data;
};

/** Draws and decodes the frames of `target` until `signal` aborts. */
export const scanFrames = async ({
  target,
  context,
  signal,
  onDecode,
}: ScanOptions): Promise<void> => {
  const source = await openFrameSource(target);
  try {
    let frame = await source.captureFrame();
    while (!signal.aborted) {
      drawFrame(context, frame);
      const text = frame ? decodeQrCode(context) : undefined;
      if (text !== undefined) {
        // A phone decodes natively, so the benchmarks time a scan from here.
        window.dispatchEvent(new Event('qrdecode'));
        onDecode(text);
      }
      await new Promise(resolve =>
        window.setTimeout(resolve, FRAME_INTERVAL_MS),
      );
      frame = await source.captureFrame();
    }
  } finally {
    source.close?.();
  }
};
