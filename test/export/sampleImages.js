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

/** A drawn wall with a window and a crack. Its grain makes the file as large as a camera's. */
export function createSitePhoto({width, height}) {
  const wall = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice" opacity="0.85">
    <rect width="100" height="100" fill="#E4DCCD"/><rect y="78" width="100" height="22" fill="#8A8378"/>
    <rect x="52" y="24" width="32" height="34" fill="#B5D6EC" stroke="#FAFAFA" stroke-width="2.5"/>
    <path d="M50 58 44 61 42 66 35 69 33 77" fill="none" stroke="#4A443B" stroke-width="0.5"/></svg>`;
  const noise = {type: 'gaussian', mean: 160, sigma: 50};
  return sharp({
    create: {width, height, channels: 3, background: 'gray', noise},
  })
    .composite([{input: Buffer.from(wall)}])
    .jpeg({quality: 85})
    .toBuffer();
}
