export const navigationText = {
  sections: 'Sections',
  documents: 'Documents',
  projects: 'Projects',
  sessions: 'Sessions',
  tools: 'Tools',
  connections: 'Connections',
  account: 'Account',
  crashTitle: 'Keelmark ran into a problem',
  crashMessage: 'Your documents and markups are still on this device.',
  crashAction: 'Back to Documents',
  newerFormatTitle: 'Update Keelmark to continue',
  launchFailedTitle: 'Keelmark couldn’t open your work',
};
