/** A phone's camera reads QR codes by itself. */
export function prepareScanner(): void {}
