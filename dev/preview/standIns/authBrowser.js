function createBrowserDialog(url) {
  const dialog = document.createElement('dialog');
  dialog.className = 'auth-browser';
  dialog.innerHTML = `
    <form method="dialog"><button>Close browser</button></form>
    <iframe title="Browser"></iframe>`;
  dialog.querySelector('iframe').src = url;
  return dialog;
}

/** Shows the fake provider's consent page in a frame, which posts the app's redirect URL. */
export const authBrowser = {
  openAuthorization(url) {
    const dialog = createBrowserDialog(url);
    const handleMessage = ({data, origin}) => {
      if (origin === new URL(url).origin) {
        dialog.close(data.appUrl);
      }
    };
    window.addEventListener('message', handleMessage);
    document.body.append(dialog);
    dialog.showModal();

    return new Promise(resolve => {
      dialog.onclose = () => {
        window.removeEventListener('message', handleMessage);
        dialog.remove();
        resolve(dialog.returnValue || null);
      };
    });
  },
};
