/**
 * Expo puts what the lazily loaded scripts share into one more script, and loads that at launch although Home needs
 * none of it. The build turns its tag into a `meta`, and this fetches it along with the first script that does need it,
 * through Metro's hook for loading scripts. Call it once Expo has set that hook.
 */
export function loadSharedScriptLate(): void {
  const page = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<unknown> };
  const shared = document.querySelector<HTMLMetaElement>('meta[name="shared-script"]')?.content;
  const load = page.__loadBundleAsync;
  if (shared) page.__loadBundleAsync = (path) => load(shared).then(() => load(path));
}
