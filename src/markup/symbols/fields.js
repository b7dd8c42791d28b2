const FIELD_REFERENCE = /\{(\w+)\}/g;
const UNASSIGNED_NUMBER = '#';

/** Returns the editable fields of a symbol markup or template. The app sets the punch number. */
export function getSymbolFields({properties}) {
  return Object.entries(properties.fields ?? {}).map(([name, value]) => ({
    name,
    value,
  }));
}

/** Replaces each `{name}` that is a field of the markup; any other text stays as it is. */
export function resolveFields(text, {fields = {}, punchNumber}) {
  return text.replace(FIELD_REFERENCE, (reference, name) => {
    if (name === 'number' && punchNumber !== undefined) {
      return String(punchNumber ?? UNASSIGNED_NUMBER);
    }
    return typeof fields[name] === 'string' ? fields[name] : reference;
  });
}
