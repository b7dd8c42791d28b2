/** Returns the largest size with the proportions of `content` that fits in `frame`. */
export function fitSize(content, frame) {
  const scale = Math.min(
    frame.width / content.width,
    frame.height / content.height,
  );
  return {width: content.width * scale, height: content.height * scale};
}
