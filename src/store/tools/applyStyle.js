/** Returns `tool` with `stylePatch` over its template's style, or `tool` itself when there is no patch. */
export function applyStyle(tool, stylePatch) {
  if (!stylePatch) {
    return tool;
  }
  const style = {...tool.template.style, ...stylePatch};
  return {...tool, template: {...tool.template, style}};
}
