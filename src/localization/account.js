import {formatCount} from './format';

export const accountText = {
  slogan: 'Mark it on the drawing,\nright where you stand.',
  sloganDetail: 'Markups, photos and measurements, with or without signal.',
  deleteAccount: 'Delete account',
  deleteSummary:
    'Removes your login and private data. What you added to shared projects stays with your team.',
  deleteTitle: 'Delete your account?',
  deleteMessage: documentCount =>
    `This permanently deletes ${documentCount > 0 ? `the ${formatCount(documentCount, 'document')} on this device with any unsent work, ` : ''}your tools, your storage connections, and projects that have no other member. Your checkouts are released.`,
  deleteWord: 'DELETE',
  deleteInstruction: 'Type DELETE to confirm',
  deleteForever: 'Delete forever',
  appleNotRevoked:
    'Account deleted. Also remove Keelmark under Sign in with Apple in your Apple Account settings.',
  signIn: 'Sign in',
  signInWithApple: 'Sign in with Apple',
  or: 'or',
  email: 'Email',
  emailPlaceholder: 'you@company.com',
  emailInvalid: 'Enter an email address like you@company.com.',
  password: 'Password',
  passwordPlaceholder: 'Your password',
  passwordMissing: 'Enter your password.',
  passwordRule: minLength => `Use at least ${minLength} characters.`,
  forgotPassword: 'Forgot password?',
  newHere: 'New here?',
  createAnAccount: 'Create an account',
  createAccount: 'Create account',
  haveAccount: 'Already have an account?',
  name: 'Name',
  namePlaceholder: 'Your name',
  nameHint: 'Colleagues see it on your markups and replies.',
  nameMissing: 'Enter your name.',
  resetTitle: 'Reset password',
  resetMessage:
    'Enter your email and we’ll send you a link to choose a new password.',
  resetAction: 'Send reset link',
  resetSent: email => `If ${email} has an account, a reset link is on its way.`,
  backToSignIn: 'Back to sign in',
  defaultName: 'Keelmark user',

  title: 'Account',
  profileUnsaved: 'Your changes to the profile haven’t been saved.',
  initials: 'Initials',
  initialsInvalid: 'Use 1 to 3 characters.',
  color: 'Colour',
  colorNames: {
    blue: 'Blue',
    teal: 'Teal',
    green: 'Green',
    purple: 'Purple',
    pink: 'Pink',
    red: 'Red',
    slate: 'Slate',
  },
  saveProfile: 'Save profile',
  profileSaved: 'Profile saved',
  emailVerified: 'Email verified',
  verifyTitle: 'Verify your email',
  verifyMessage: email =>
    `Open the link we sent to ${email}, so that colleagues can add you to projects.`,
  verifyCheck: 'I’ve opened the link',
  verifyResend: 'Send it again',
  verifySent: email => `Verification link sent to ${email}`,
  verifyNotSent:
    'We couldn’t send the verification email. Send it again from Account.',
  verifyPending:
    'Your email isn’t verified yet. Open the link in the email first.',
  sessionExpired:
    'Your sign-in has expired. You can keep working on this device; sign in again to sync.',
  signInAgain: 'Sign in again',
  about: 'About Keelmark',
  aboutSummary:
    'How your data is handled, and the software that Keelmark is built with.',
  privacyPolicy: 'Privacy policy',
  device: 'This device',
  deviceSummary: (documents, size) => `${documents} · ${size}`,
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  unsentAtSignOut: count =>
    `${formatCount(count, 'change hasn’t', 'changes haven’t')} been sent to your projects yet. Nothing is deleted: sign in again on this device to send your work.`,
  signOutMessage:
    'Your documents and markups stay on this device and come back when you sign in again. Signing in needs a connection.',
};

const WRONG_CREDENTIALS =
  'That email and password don’t match. Try again, or reset your password.';
const UNREACHABLE =
  'Keelmark can’t be reached. Check your connection and try again.';

export const accountErrors = {
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/invalid-email': accountText.emailInvalid,
  'auth/email-already-in-use':
    'That email already has an account. Sign in instead.',
  'auth/account-exists-with-different-credential':
    'That email already has an account. Sign in with its password.',
  'auth/user-mismatch':
    'Use the Apple Account with which you sign in to Keelmark.',
  appleNotConfirmed: 'To delete your account, confirm with Apple when asked.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/user-token-expired': accountText.sessionExpired,
  'auth/too-many-requests':
    'Too many attempts. Wait a few minutes and try again.',
  'auth/network-request-failed': UNREACHABLE,
  unavailable: UNREACHABLE,
  sessionExpired: accountText.sessionExpired,
};
