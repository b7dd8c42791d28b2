export {useReservedToastClearance} from './clearance';
export {showErrorToast, showToast} from './showToast';
export {default as ToastHost} from './ToastHost';
