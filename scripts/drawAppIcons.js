// Draws the app icons and the launch logo into ios/ and android/. The mark is that of common/Logo.
const fs = require('node:fs');
const path = require('node:path');
const {PNG} = require('pngjs');

const IOS_ASSETS = path.join(__dirname, '../ios/Keelmark/Images.xcassets');
const ANDROID_RESOURCES = path.join(__dirname, '../android/app/src/main/res');

const BRAND_RGB = [0xf2, 0x52, 0x2e];
const VIEW_SIZE = 48;
const STROKE_WIDTH = 4.5;
const SEGMENTS = [
  [16, 12, 16, 36],
  [33, 12, 20, 24],
  [20, 24, 33, 36],
];
const LAUNCH_LOGO_POINTS = 96;
const LAUNCH_LOGO_RADIUS = 12;
const RGB_COLOR_TYPE = 2;
const RGBA_COLOR_TYPE = 6;

const clampToUnit = value => Math.min(1, Math.max(0, value));

function measureSegmentDistance(x, y, [x1, y1, x2, y2]) {
  const [dx, dy] = [x2 - x1, y2 - y1];
  const fraction = clampToUnit(
    ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy),
  );
  return Math.hypot(x - x1 - fraction * dx, y - y1 - fraction * dy);
}

/** Returns the distance outside the rounded square, which is negative or zero inside it. */
function measureTileDistance(x, y, cornerRadius) {
  const center = VIEW_SIZE / 2;
  const getExcess = value =>
    Math.max(0, Math.abs(value - center) - (center - cornerRadius));
  return Math.hypot(getExcess(x), getExcess(y)) - cornerRadius;
}

function drawLogo({pixelSize, cornerRadius}) {
  const image = new PNG({width: pixelSize, height: pixelSize});
  const scale = pixelSize / VIEW_SIZE;
  const getCoverage = distance => clampToUnit(0.5 - distance * scale);

  for (let index = 0; index < pixelSize * pixelSize; index++) {
    const x = ((index % pixelSize) + 0.5) / scale;
    const y = (Math.floor(index / pixelSize) + 0.5) / scale;
    const distances = SEGMENTS.map(line => measureSegmentDistance(x, y, line));
    const white = getCoverage(Math.min(...distances) - STROKE_WIDTH / 2);
    const alpha = cornerRadius
      ? getCoverage(measureTileDistance(x, y, cornerRadius))
      : 1;
    const rgb = BRAND_RGB.map(channel => channel + (255 - channel) * white);
    image.data.set([...rgb, 255 * alpha].map(Math.round), index * 4);
  }
  // The App Store rejects an icon with an alpha channel.
  const colorType = cornerRadius ? RGBA_COLOR_TYPE : RGB_COLOR_TYPE;
  return PNG.sync.write(image, {colorType});
}

/** An adaptive icon is 108 dp wide, of which launchers show the central 72 dp. */
function drawAdaptiveForeground() {
  const pathData = SEGMENTS.map(
    ([x1, y1, x2, y2]) => `M${x1},${y1}L${x2},${y2}`,
  ).join('');
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/drawAppIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${VIEW_SIZE * 1.5}"
    android:viewportHeight="${VIEW_SIZE * 1.5}">
    <group android:translateX="${VIEW_SIZE / 4}" android:translateY="${VIEW_SIZE / 4}">
        <path
            android:pathData="${pathData}"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="${STROKE_WIDTH}" />
    </group>
</vector>
`;
}

fs.writeFileSync(
  path.join(IOS_ASSETS, 'AppIcon.appiconset/AppIcon.png'),
  drawLogo({pixelSize: 1024, cornerRadius: 0}),
);
for (const scale of [2, 3]) {
  fs.writeFileSync(
    path.join(IOS_ASSETS, `LaunchLogo.imageset/LaunchLogo@${scale}x.png`),
    drawLogo({
      pixelSize: LAUNCH_LOGO_POINTS * scale,
      cornerRadius: LAUNCH_LOGO_RADIUS,
    }),
  );
}
fs.writeFileSync(
  path.join(ANDROID_RESOURCES, 'drawable/ic_launcher_foreground.xml'),
  drawAdaptiveForeground(),
);
