export const licensesText = {
  title: 'Open-source licences',
  search: 'Search by name or licence',
  noMatchTitle: 'Nothing matches',
  noMatchMessage: 'Check the spelling, or try a shorter name.',
  loadFailed: 'The licences couldn’t be opened.',
  details: ({version, license}) =>
    [version && `Version ${version}`, license].filter(Boolean).join(' · '),
};
