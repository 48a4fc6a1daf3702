/**
 * The page only links to the script that the lazily loaded ones share (`plugins/late-shared-script.js`). This fetches it
 * with the first of them, through Metro's hook for loading scripts. Call it once Expo has set that hook.
 */
export function loadSharedScriptLate(): void {
  const page = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<unknown> };
  const shared = document.querySelector('link[rel="shared-script"]')?.getAttribute('href');
  const load = page.__loadBundleAsync;
  if (shared) page.__loadBundleAsync = (path) => load(shared).then(() => load(path));
}
