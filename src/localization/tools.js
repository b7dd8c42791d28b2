import {formatCount, formatFileSize} from './format';
import {symbolErrorText} from './markup';

export const toolsText = {
  myTools: 'My tools',
  collection: 'Tool Collection',
  summary: (setCount, toolCount) =>
    `${formatCount(toolCount, 'tool')} in ${formatCount(setCount, 'set')}`,
  toolCount: count => formatCount(count, 'tool'),
  hint: 'Tap a tool to edit it. Touch and hold to drag it, also to another set.',
  emptyTitle: 'No tools yet',
  emptyMessage:
    'Save a markup as a tool, start a set or import one from a colleague.',
  edit: 'Edit',
  editHint: 'Tap a tool to edit it',
  addSet: 'Add a set',
  newSet: 'New set',
  importSet: 'Import set',
  setActions: name => `Actions for ${name}`,
  renameSet: 'Rename set',
  duplicate: 'Duplicate',
  exportSet: 'Export set',
  moveUp: 'Move up',
  moveDown: 'Move down',
  deleteSet: 'Delete set',
  deleteSetTitle: name => `Delete “${name}”?`,
  deleteSetMessage: count =>
    `The set and its ${formatCount(count, 'tool')} will be deleted. Markups already on your drawings stay.`,
  imported: set =>
    `Imported “${set.name}” with ${formatCount(set.tools.length, 'tool')}`,
  newTool: 'New tool',
  newToolIn: name => `New tool in ${name}`,
  startFrom: 'Choose what to start from.',
  basicTools: 'Comments and shapes',
  searchTools: 'Search tools',
  editTool: 'Edit tool',
  position: (number, count) => `Position ${number} of ${count}`,
  toolDuplicated: label => `Duplicated “${label}”`,
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  deleteTool: 'Delete tool',
  toolDeleted: label => `Deleted “${label}”`,
  saveAsTool: 'Save as tool',
  saveAsSymbol: 'Save as symbol',
  toolSaved: (label, setName) => `Saved “${label}” to ${setName}`,
  set: 'Set',
  defaultComment: 'Default comment',
  preview: 'Preview',

  toolOptions: 'Tool options',
  toolStyle: label => `${label} style`,
  moreStyle: 'More style options',
  sizeSummary: {size: 'Size', fontSize: 'Text', width: 'Width'},
  nextNumber: 'Next no.',
  keepTool: 'Keep tool',

  symbols: 'Symbols',
  searchSymbols: 'Search symbols',
  showSet: 'Show one set',
  allSets: 'All sets',
  recent: 'Recent',
  mySymbols: 'My symbols',
  customSymbol: 'Custom symbol',
  importSvg: 'Import SVG symbol',
  newSymbol: 'New symbol',
  noMatches: query => `Nothing matches “${query}”.`,
  conventions:
    'Symbols are based on common drawing conventions. Your project’s legend comes first. To make your own, select markups and choose Save as symbol, or import an SVG file.',
  fieldLabel: name => name.charAt(0).toUpperCase() + name.slice(1),
  stamps: 'Stamps',
  myStamps: 'My stamps',
  newStamp: 'New stamp',
  stampText: 'Stamp text',
  stampPlaceholder: 'YOUR TEXT',
  stampHint: 'Your name and the date are added when you place a stamp.',
};

export const toolsErrorText = {
  ...symbolErrorText,
  invalidToolSet: 'Not a valid tool set',
  toolSetNotUtf8:
    'Not a valid tool set. If you edited the file, save it again as UTF-8.',
  newerToolSet:
    'This tool set was made by a newer version of Keelmark. Update the app to import it.',
  toolSetTooLarge: ({maxBytes}) =>
    `A tool set file can be at most ${formatFileSize(maxBytes)}. Split the set into smaller ones.`,
  toolSetFull: ({maxToolCount}) =>
    `A set holds at most ${formatCount(maxToolCount, 'tool')}. Choose another set.`,
  toolCollectionFull: ({maxSetCount, maxToolCount}) =>
    `You can keep ${formatCount(maxToolCount, 'tool')} in ${formatCount(maxSetCount, 'set')}. Delete some first.`,
};

export const starterText = {
  recoveredSetName: 'Recovered tools',
  setNames: {punchWalk: 'Punch walk', designReview: 'Design review'},
  tools: {
    patchWall: {label: 'Patch wall', comment: 'Patch, sand and prime.'},
    touchUpPaint: {
      label: 'Touch up paint',
      comment: 'Touch up paint to match.',
    },
    adjustDoor: {
      label: 'Adjust door',
      comment: 'Adjust door to close and latch freely.',
    },
    replaceTile: {
      label: 'Replace tile',
      comment: 'Replace damaged ceiling tile.',
    },
    repairFloor: {
      label: 'Repair floor',
      comment: 'Repair damaged flooring or base.',
    },
    coverPlate: {label: 'Cover plate', comment: 'Install missing cover plate.'},
    caulkFixture: {label: 'Caulk fixture', comment: 'Caulk fixture to wall.'},
    finalClean: {label: 'Final clean', comment: 'Remove debris and clean.'},
    reworkArea: {label: 'Rework area'},
    acceptedArea: {label: 'Accepted area'},
    revision: {label: 'Revision'},
    question: {label: 'Question'},
    coordinate: {label: 'Coordinate', comment: 'Coordinate with other trades.'},
    checkDimension: {
      label: 'Check dimension',
      comment: 'Verify this dimension.',
    },
    addWork: {label: 'Add'},
    removeWork: {label: 'Remove'},
    checked: {label: 'Checked'},
    approvedAsNoted: {label: 'Approved as noted'},
    revise: {label: 'Revise and resubmit'},
  },
};
