const {expect} = require('@playwright/test');
const sharp = require('sharp');
const {getButton} = require('./buttons');
const {chooseTool, dragOnSheet} = require('./viewer');

const WALL_COLORS = ['#CFC6B4', '#B9C4CC', '#C9B8A8', '#BCC8B6'];

/** Draws a cracked wall beside a window, and resolves it as a file to pick. */
async function createSitePhoto(index, {width = 1600, height = 1200} = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
    <rect width="400" height="300" fill="${WALL_COLORS[index % WALL_COLORS.length]}"/>
    <path d="M0 250 400 236V300H0Z" fill="#77716A"/>
    <path d="M0 240 400 227v10L0 251Z" fill="#F1EEE8"/>
    <path d="M215 40h140v130H215ZM285 40v130" fill="#A9CBE6" stroke="#F6F4F0" stroke-width="9"/>
    <path d="m210 174-22 9-8 14-21 4-13 17-19 6" fill="none" stroke="#4B453D" stroke-width="1.6"/>
    <rect x="62" y="178" width="20" height="30" rx="2" fill="#F6F4F0"/>
  </svg>`;
  const buffer = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return {name: `Site ${index + 1}.jpg`, mimeType: 'image/jpeg', buffer};
}

const getMenuItem = (page, name) => page.getByRole('menuitem', {name});
const getAttachmentsSheet = page =>
  page.getByRole('region', {name: 'Attachments'});

/** `label` matches the start of a tile's name, as in "Photo 1 of 2". */
function getTile(scope, label) {
  return scope.getByRole('button', {name: new RegExp(`^${label}`)});
}

/** Chooses `source` in the open menu and picks `files` there. */
async function pickFromMenu(page, source, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getMenuItem(page, source).click(),
  ]);
  await chooser.setFiles(files);
}

async function openAddMenu(page) {
  await getButton(page, 'Add photo, video or file').last().click();
}

async function attachFiles(page, files, source = 'Photo library') {
  await openAddMenu(page);
  await pickFromMenu(page, source, files);
}

async function pressShutter(page) {
  await getButton(page, 'Shutter').click();
  await expect(page.getByRole('dialog', {name: 'Camera'})).toBeHidden();
}

/** Takes a photo for the selected markup, from the selection toolbar. */
async function takePhoto(page) {
  await getButton(page, 'Take photo').click();
  await pressShutter(page);
}

async function attachRecording(page) {
  await openAddMenu(page);
  await getMenuItem(page, 'Record video').click();
  await getButton(page, 'Start recording').click();
  const viewfinder = page
    .getByRole('dialog', {name: 'Camera'})
    .locator('video');
  const getTime = () => viewfinder.evaluate(video => video.currentTime);
  const startTime = await getTime();
  await expect.poll(getTime).toBeGreaterThan(startTime + 1);
  await getButton(page, 'Stop recording').click();
}

/** Draws a rectangle, which stays selected, and shows its details. */
async function drawSelectedMarkup(page) {
  await chooseTool(page, 'Shapes', 'Rectangle');
  await dragOnSheet(page, [
    [500, 400],
    [760, 600],
  ]);
  await expect(getButton(page, 'Take photo')).toBeVisible();
  if (await getButton(page, 'Details').isVisible()) {
    await getButton(page, 'Details').click();
  }
}

/** Makes the browser refuse the camera, as it does after the user has denied it. */
function denyCamera(page) {
  return page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

/** Fails every request to serveMedia until the returned function is called. */
async function failUploads(page) {
  await page.route('**/serveMedia/**', route => route.abort());
  return () => page.unroute('**/serveMedia/**');
}

/** Resolves 'red', 'blue' or 'other' at the fractions `[x, y]` of an encoded image. */
async function readColorName(image, [x, y]) {
  const {data, info} = await sharp(image)
    .raw()
    .toBuffer({resolveWithObject: true});
  const pixelIndex =
    Math.floor(y * info.height) * info.width + Math.floor(x * info.width);
  const [red, green, blue] = data.subarray(pixelIndex * info.channels);
  if (green < 90 && Math.abs(red - blue) > 120) {
    return red > blue ? 'red' : 'blue';
  }
  return 'other';
}

module.exports = {
  attachFiles,
  attachRecording,
  createSitePhoto,
  denyCamera,
  drawSelectedMarkup,
  failUploads,
  getAttachmentsSheet,
  getMenuItem,
  getTile,
  openAddMenu,
  pickFromMenu,
  pressShutter,
  readColorName,
  takePhoto,
};
