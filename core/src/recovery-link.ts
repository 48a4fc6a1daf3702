/** The secret follows the `#`, which a browser never sends, so that opening the link leaves it in no server's log. */
export function recoveryLink(serverUrl: string, secret: string): string {
  return `${serverUrl}/recover#${secret}`;
}

/** The secret in a pasted link, also amid other words or broken across lines, or the bare secret. */
export function findRecoverySecret(text: string): string | null {
  const found = [...text.matchAll(/(?:^|#|%23)((?:[\s\u200B]*[0-9a-f]){32})(?!\w)/gi)];
  const secrets = new Set(found.map(([, secret]) => secret!.replace(/\W/g, '').toLowerCase()));
  return secrets.size === 1 ? [...secrets][0]! : null;
}
