export const selectAccountStatus = state => state.account.status;
export const selectLaunchErrorCode = state => state.account.launchErrorCode;
export const selectUser = state => state.account.user;
export const selectIsSessionExpired = state => state.account.isSessionExpired;
