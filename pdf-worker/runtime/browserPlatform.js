const JPEG_QUALITY = 0.85;

/** Resolves null when the WebView refuses the URL. Android's fetch rejects file: URLs. */
function readUrl(url) {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    request.responseType = 'arraybuffer';
    request.onloadend = () => {
      const isSuccess = request.response && [0, 200].includes(request.status);
      resolve(isSuccess ? new Uint8Array(request.response) : null);
    };
    request.open('GET', url);
    request.send();
  });
}

/** A hidden page's timers are throttled; its message ports are not. */
function yieldToMessages() {
  return new Promise(resolve => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** Returns opaque RGBA `pixels` as a base64 PNG or JPEG. */
function encodeImage({pixels, width, height, format = 'png'}) {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  const {buffer, byteOffset, length} = pixels;
  const data = new Uint8ClampedArray(buffer, byteOffset, length);
  canvas
    .getContext('2d', {alpha: false, willReadFrequently: true})
    .putImageData(new ImageData(data, width, height), 0, 0);
  const dataUrl = canvas.toDataURL(`image/${format}`, JPEG_QUALITY);
  // WebKit limits the total memory of canvases and frees them late.
  canvas.width = 0;
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

export const browserPlatform = {
  sendFrame: frame => window.ReactNativeWebView.postMessage(frame),
  readUrl,
  yieldToMessages,
  encodeImage,
};
