import {createHash} from 'node:crypto';

import sharp from 'sharp';

import {assertDecodable, convertPhoto} from '../convertPhoto';

const createImage = (width, height, background = 'teal') =>
  sharp({create: {width, height, channels: 4, background}});

const createNoise = side => {
  const pixels = createHash('shake256', {
    outputLength: side * side * 3,
  }).digest();
  return sharp(pixels, {raw: {width: side, height: side, channels: 3}});
};

const convertToJpeg = async image => {
  const url = await convertPhoto(await image.toBuffer());
  return Buffer.from(url.replace('data:image/jpeg;base64,', ''), 'base64');
};

test('turns a sideways photo upright and shrinks it', async () => {
  const jpeg = await convertToJpeg(
    createImage(1600, 1200).withMetadata({orientation: 6}).jpeg(),
  );

  expect(await sharp(jpeg).metadata()).toMatchObject({
    format: 'jpeg',
    width: 360,
    height: 480,
  });
});

test('strips the metadata', async () => {
  const jpeg = await convertToJpeg(
    createImage(60, 80)
      .withExif({IFD0: {Artist: 'Studio'}})
      .jpeg(),
  );

  expect(await sharp(jpeg).metadata()).not.toHaveProperty('exif');
});

test('puts a transparent PNG on white', async () => {
  const jpeg = await convertToJpeg(createImage(1, 1, 'transparent').png());

  expect([...(await sharp(jpeg).raw().toBuffer())]).toEqual([255, 255, 255]);
});

test('fits even random noise into 30 KB', async () => {
  const jpeg = await convertToJpeg(createNoise(480).png());

  expect(jpeg.length).toBeLessThanOrEqual(30_000);
});

test.each(['jpeg', 'png'])('the check rejects a truncated %s', async format => {
  const bytes = await createNoise(480).toFormat(format).toBuffer();

  await expect(
    assertDecodable(bytes.subarray(0, bytes.length * 0.9)),
  ).rejects.toMatchObject({
    message: expect.stringMatching(/premature end|read error|end of stream/i),
  });
});

test('the check rejects another image format', async () => {
  const svg = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  );

  await expect(assertDecodable(svg)).rejects.toThrow('its format is svg');
});
