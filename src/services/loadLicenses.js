/** Resolves the `{entries, texts}` that scripts/buildLicenses.js wrote. They are not evaluated at launch. */
export async function loadLicenses() {
  return (await import('../generated/licenses.json')).default;
}
