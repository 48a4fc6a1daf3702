/**
 * Expo puts what the lazily loaded scripts share into one more script, and its page loads that at launch although Home
 * needs none of it. This wraps Metro's serializer so that the page only links to it, for `shared-script.web.ts` to find.
 */
function withLateSharedScript(serialize) {
  return async (...input) => {
    const bundle = await serialize(...input);
    const shared = bundle.artifacts?.find(({ type, filename }) => type === 'js' && filename.includes('/__common-'));
    if (!shared) return bundle;
    shared.metadata.isAsync = true;
    // Expo writes a part of this type into the template's head, and makes no file of it.
    bundle.artifacts.push({
      type: 'css-external',
      filename: 'shared-script',
      originFilename: 'shared-script',
      metadata: {},
      source: `<link rel="shared-script" href="/${shared.filename}">`,
    });
    return bundle;
  };
}

module.exports = { withLateSharedScript };
