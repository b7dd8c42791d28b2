export const deviceText = {
  untitledFile: 'Untitled',
};
