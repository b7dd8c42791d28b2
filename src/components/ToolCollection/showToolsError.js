import {showErrorToast} from 'common/Toast';
import {toolsErrorText} from 'localization/tools';

export function showToolsError(error) {
  showErrorToast(error, toolsErrorText);
}
