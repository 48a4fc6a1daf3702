export const CODE_LENGTH = 6;
/** Letters and digits without O, 0, I and 1, which people confuse. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** The server's own page, so that any camera opens it and no app is needed. */
export function inviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join?code=${code}`;
}

/** The code in what someone typed, pasted or scanned: any case, with spaces or hyphens, or an invite link. */
export function normalizeCode(input: string): string {
  const text = input.normalize('NFKC');
  const inLink = /[?&]code=([\w-]+)/i.exec(text)?.[1];
  return (inLink ?? text).replace(/[^\p{L}\p{N}]/gu, '').toUpperCase();
}
