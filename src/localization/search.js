import {formatCount} from './format';

const MAX_LISTED_LABELS = 8;

function formatPageList(labels) {
  const remainingCount = labels.length - MAX_LISTED_LABELS;
  const list = labels.slice(0, MAX_LISTED_LABELS).join(', ');
  const pages = `${labels.length === 1 ? 'Page' : 'Pages'} ${list}`;
  return remainingCount > 0 ? `${pages} and ${remainingCount} more` : pages;
}

export const searchText = {
  title: 'Search',
  field: 'Search this document',
  prompt: 'Find text on every page and in markup comments.',
  searching: 'Searching pages',
  searchingPage: (number, count) => `Searching page ${number} of ${count}…`,
  noResultsTitle: 'No results',
  // A sentence that started with an Arabic query would be laid out from right to left.
  noResults: query =>
    `The text “${query}” was not found. Check the spelling or try fewer words.`,
  failedTitle: 'Search stopped',
  resultCount: count => formatCount(count, 'result'),
  limitedCount: count => `First ${formatCount(count, 'result')}`,
  position: (number, count) => `${number} of ${formatCount(count, 'result')}`,
  previous: 'Previous result',
  next: 'Next result',
  pageHeading: label => `Page ${label}`,
  comment: authorName => (authorName ? `Comment by ${authorName}` : 'Comment'),
  scans: labels =>
    `${formatPageList(labels)} ${labels.length === 1 ? 'is a scan or a drawing' : 'are scans or drawings'} with no text to search.`,
  unreadablePages: labels => `${formatPageList(labels)} could not be read.`,
};
