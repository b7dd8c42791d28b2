export const accessText = {
  annotationsForbidden: 'This PDF’s author doesn’t allow comments or markups.',
  notCheckedOut: 'Read-only. Check this file out to mark it up.',
  markupNotPermitted: 'The host has turned off markups for you.',
  downloading: 'You can mark up as soon as the PDF has downloaded.',
  sessionEnded: 'This session has ended, so the file is read-only.',
  lockStates: {
    locked: holderName => `Read-only. Locked by ${holderName}.`,
    inSession: sessionName =>
      `Read-only. Join the session “${sessionName}” to mark up.`,
  },
  checkoutStates: {
    requested: 'Checking out…',
    checkingIn: 'Read-only until the check-in has been sent.',
    undoing: 'Undoing the checkout…',
    adding: 'Read-only until the file has been uploaded.',
    filling: 'Read-only until the file has been uploaded.',
    refused: 'Setting your unsent work aside…',
  },
};
