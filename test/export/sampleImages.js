import sharp from 'sharp';

/** A 400 x 300 image whose top left quarter is red. */
function createCornerImage(background) {
  const corner = {width: 200, height: 150, channels: 4, background: 'red'};
  return sharp({
    create: {width: 400, height: 300, channels: 4, background},
  }).composite([{input: {create: corner}, left: 0, top: 0}]);
}

/** The rest of the image is blue. `orientation` is the EXIF value. */
export function createCornerJpeg(orientation = 1) {
  return createCornerImage('blue')
    .withMetadata({orientation})
    .jpeg()
    .toBuffer();
}

/** The rest of the image is transparent. */
export function createCornerPng() {
  return createCornerImage({r: 0, g: 0, b: 255, alpha: 0}).png().toBuffer();
}
