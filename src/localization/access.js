export const accessText = {
  annotationsForbidden: 'This PDF’s author doesn’t allow comments or markups.',
};
