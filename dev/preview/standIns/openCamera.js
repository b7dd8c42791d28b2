import {AppError} from 'services/errors';
import {MAX_VIDEO_SECONDS} from 'services/media/limits';
import './camera.css';

function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

async function openStream(kind) {
  try {
    return await navigator.mediaDevices.getUserMedia({
      video: {facingMode: 'environment'},
      audio: kind === 'video',
    });
  } catch (cause) {
    const isDenied = cause.name === 'NotAllowedError';
    const code = isDenied ? 'cameraDenied' : 'cameraUnavailable';
    throw new AppError(code, 'getUserMedia failed', {cause});
  }
}

function waitForClick(button, label) {
  button.ariaLabel = label;
  button.disabled = false;
  return new Promise(resolve => (button.onclick = resolve));
}

async function takePhoto({video, shutter}) {
  await waitForClick(shutter, 'Shutter');
  const canvas = createElement('canvas', {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d').drawImage(video, 0, 0);
  const [, base64] = canvas.toDataURL('image/jpeg', 0.9).split(',');
  return new File([Uint8Array.fromBase64(base64)], 'Photo.jpg', {
    type: 'image/jpeg',
  });
}

async function recordVideo({stream, shutter}) {
  await waitForClick(shutter, 'Start recording');
  const recorder = new MediaRecorder(stream, {mimeType: 'video/mp4'});
  const recording = new Promise(
    resolve => (recorder.ondataavailable = event => resolve(event.data)),
  );
  recorder.start();
  shutter.classList.add('recording');
  const timer = setTimeout(() => recorder.stop(), MAX_VIDEO_SECONDS * 1000);
  waitForClick(shutter, 'Stop recording').then(() => recorder.stop());
  const blob = await recording;
  clearTimeout(timer);
  return new File([blob], 'Video.mp4', {type: 'video/mp4'});
}

/** Shows a viewfinder in place of the system camera. Resolves a File, or null on cancel. */
export async function openCamera(kind) {
  const stream = await openStream(kind);
  const video = createElement('video', {srcObject: stream, muted: true});
  const shutter = createElement('button', {
    className: 'shutter',
    disabled: true,
  });
  const cancel = createElement('button', {textContent: 'Cancel'});
  const dialog = createElement(
    'dialog',
    {className: 'camera', ariaLabel: 'Camera'},
    [video, createElement('footer', {}, [cancel, shutter])],
  );
  const cancellation = new Promise(resolve => {
    cancel.onclick = dialog.oncancel = () => resolve(null);
  });
  document.body.append(dialog);
  dialog.showModal();
  try {
    const capture = kind === 'video' ? recordVideo : takePhoto;
    return await Promise.race([
      video.play().then(() => capture({stream, video, shutter})),
      cancellation,
    ]);
  } finally {
    stream.getTracks().forEach(track => track.stop());
    dialog.remove();
  }
}
