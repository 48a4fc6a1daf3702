/** A phone has one bundle. */
export function loadSharedScriptLate(): void {}
