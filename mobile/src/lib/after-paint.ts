export const FEW_FRAMES = 50;

/** Lets the screen draw what just changed first. A timer, because a hidden page gets no animation frames. */
export function afterPaint(work: () => void): void {
  setTimeout(work, FEW_FRAMES);
}
