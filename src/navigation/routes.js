export const ROUTES = {
  signIn: 'SignIn',
  createAccount: 'CreateAccount',
  resetPassword: 'ResetPassword',
  documents: 'Documents',
  projects: 'Projects',
  project: 'Project',
  sessions: 'Sessions',
  sessionSetup: 'SessionSetup',
  tools: 'Tools',
  connections: 'Connections',
  account: 'Account',
  licenses: 'Licenses',
  viewer: 'Viewer',
  mediaViewer: 'MediaViewer',
};

/** Documents stays at the bottom of the stack, so that Android's back button returns to it. */
export function openSection(navigation, name) {
  const names = name === ROUTES.documents ? [name] : [ROUTES.documents, name];
  navigation.reset({
    index: names.length - 1,
    routes: names.map(routeName => ({name: routeName})),
  });
}
