import { createCipheriv, createDecipheriv, createHmac, timingSafeEqual } from 'node:crypto';

/** 96 bits. Phones store one with every entry, and a guess can be tried only by asking the server. */
const SIGNATURE_LENGTH = 16;
const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Lets the server recognise its own words after it has forgotten saying them. The secret is in every backup. */
export class Signer {
  private readonly signingKey: Buffer;
  private readonly sealingKey: Buffer;

  constructor(secret: string) {
    this.signingKey = createHmac('sha256', secret).update('sign').digest();
    this.sealingKey = createHmac('sha256', secret).update('seal').digest();
  }

  sign(statement: string): string {
    return createHmac('sha256', this.signingKey).update(statement).digest('base64url').slice(0, SIGNATURE_LENGTH);
  }

  hasSigned(statement: string, signature = ''): boolean {
    const [expected, given] = [Buffer.from(this.sign(statement)), Buffer.from(signature)];
    return given.length === expected.length && timingSafeEqual(given, expected);
  }

  /** Text that only this server can read or make. */
  seal(text: string): string {
    // Made from the text, so that only the same text repeats a nonce, and an unchanged reply stays the same.
    const nonce = Buffer.from(this.sign(`nonce ${text}`), 'base64url');
    const cipher = createCipheriv(CIPHER, this.sealingKey, nonce);
    return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64url');
  }

  /** Undefined for anything that this server did not seal. */
  unseal(sealed: string): string | undefined {
    const bytes = Buffer.from(sealed, 'base64url');
    try {
      const nonce = bytes.subarray(0, NONCE_BYTES);
      const decipher = createDecipheriv(CIPHER, this.sealingKey, nonce, { authTagLength: TAG_BYTES });
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
    } catch {
      return undefined;
    }
  }
}
