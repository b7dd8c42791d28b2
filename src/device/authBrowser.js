import InAppBrowser from 'react-native-inappbrowser-reborn';
import {APP_REDIRECT_URL} from 'shared/storageProviders';

export const authBrowser = {
  /** Resolves the URL that the browser was redirected to, or null when the user closed it. */
  async openAuthorization(url) {
    const result = await InAppBrowser.openAuth(url, APP_REDIRECT_URL, {
      // Keeps the Custom Tab open while the user fetches a code from another app.
      showInRecents: true,
      forceCloseOnRedirection: false,
      showTitle: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
