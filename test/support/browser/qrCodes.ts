import jsQR from 'jsqr';
import {correction, generate} from 'lean-qr';
import {toPngBuffer} from 'lean-qr/extras/node_export';
import sharp from 'sharp';

export const decodeQrCode = async (image: Buffer): Promise<string> => {
  const {data, info} = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const code = jsQR(new Uint8ClampedArray(data), info.width, info.height);
  if (!code) {
    throw new Error('The image holds no readable QR code');
  }
  return code.data;
};

/** Returns a PNG. A QR code holds at most 2,953 bytes or 4,296 capitals. */
export const drawQrCode = (text: string): Buffer =>
  Buffer.from(
    toPngBuffer(generate(text, {minCorrectionLevel: correction.L}), {
      on: [0, 0, 0],
      off: [255, 255, 255],
      scale: 4,
    }),
  );
