// Keep JSX out of this file: Vite's dependency scan cannot parse it beside a glob import.
export const assetUrls = import.meta.glob(
  '../../../pdf-worker/generated/assets/*.json',
  {query: '?url', import: 'default', eager: true},
);
