import {createTextMatcher, foldText} from 'localization/collation';

/** Keeps the tools whose label, fields or section name contain every word of `query`, and drops empty sections. */
export function searchSections(sections, query) {
  const isMatch = createTextMatcher(query);
  return sections
    .map(section => ({
      ...section,
      tools: section.tools.filter(({label, template}) => {
        const fieldValues = Object.values(template.properties.fields ?? {});
        return isMatch(
          foldText([label, section.name, ...fieldValues].join(' ')),
        );
      }),
    }))
    .filter(section => section.tools.length > 0);
}
