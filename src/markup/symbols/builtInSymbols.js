import {MARKUP_COLORS} from '../style';
import {DRAWING_REFERENCES} from './sets/drawingReferences';
import {ELECTRICAL} from './sets/electrical';
import {FIRE_PROTECTION} from './sets/fireProtection';
import {MECHANICAL} from './sets/mechanical';
import {PUNCH_ITEMS} from './sets/punchItems';
import {SITE_SAFETY} from './sets/siteSafety';
import {createSymbol} from './shapes';

const {blue, red, teal} = MARKUP_COLORS;

// Stored markups and exported tool sets refer to a symbol's id, so an id never changes.
export const BUILT_IN_SYMBOL_SETS = [
  {id: 'punch', entries: PUNCH_ITEMS, color: red, size: 36},
  {id: 'references', entries: DRAWING_REFERENCES, color: red, size: 54},
  {id: 'electrical', entries: ELECTRICAL, color: blue, size: 36},
  {id: 'mechanical', entries: MECHANICAL, color: teal, size: 36},
  {id: 'fire', entries: FIRE_PROTECTION, color: red, size: 36},
  {id: 'safety', entries: SITE_SAFETY, color: red, size: 36},
];

const symbolsById = new Map(
  BUILT_IN_SYMBOL_SETS.flatMap(set => set.entries).map(({id, shapes}) => [
    id,
    createSymbol(shapes),
  ]),
);

/** A custom symbol is embedded as `properties.symbol`; a built-in one is named by `properties.symbolId`. */
export function getSymbol(properties) {
  return properties.symbol ?? symbolsById.get(properties.symbolId);
}
