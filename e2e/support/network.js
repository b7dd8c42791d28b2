/** Cuts the preview off from the backend, or reconnects it. The setting survives a reload. */
function setOnline(page, isOnline) {
  return page.evaluate(
    value => window.keelmarkPreview.setOnline(value),
    isOnline,
  );
}

module.exports = {setOnline};
