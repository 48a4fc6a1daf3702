/** Finds the app's controls by looking at it, so that a walk covers new ones too. */

/** Runs in the page. Controls of one kind, such as rows, a group's chips, or "5 min ago" and "10 min ago", share a key. */
export function lookAtScreen() {
  const shown = (selector, within) =>
    [...within.querySelectorAll(selector)].filter((node) => node.checkVisibility() && !node.closest('[inert]'));
  const dialog = shown('[role=dialog]', document).at(-1);
  const layer = dialog ?? document.body;
  const scene = `${location.pathname.replace(/[\da-f-]{36}/, 'id')} ${dialog?.ariaLabel ?? ''}`.trim();
  const roles = 'button, a, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const controls = shown(roles, layer).filter((node) => !node.disabled && node.ariaDisabled !== 'true');
  const isOn = (node) => node.checked || node.ariaChecked === 'true';
  const keyOf = (node) => {
    const group = node.closest('[role=radiogroup], [role=group]')?.ariaLabel;
    const name = node.dataset.testid ?? group ?? node.ariaLabel ?? node.innerText.split('\n')[0];
    return `${node.role === 'tab' ? '' : scene} › ${node.role ?? 'button'} ${name}`.replace(/\d+/g, '#');
  };
  window.controls = new Map(
    controls.filter((node) => node.role !== 'radio' || !isOn(node)).map((node) => [keyOf(node), node]),
  );
  return {
    keys: [...window.controls.keys()],
    // Each family has its own code and links.
    text: layer.innerText.replace(/http\S+|\b[A-Z2-9]{6}\b/g, '…').split('\n'),
    chosen: controls.filter(isOn).map((node) => node.ariaLabel ?? node.innerText),
    picking: document.activeElement?.matches('[type=date], [type=time], textarea'),
  };
}

/** Runs in the page. Scrolls to the control if need be, and gives its middle. */
export function reachControl(key) {
  const control = window.controls.get(key);
  const middle = () => {
    const { x, y, width, height } = control.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  };
  if (!control.contains(document.elementFromPoint(middle().x, middle().y))) {
    control.scrollIntoView({ block: 'center', inline: 'center' });
  }
  return middle();
}

/** A screen's buttons come first, then the choices that change what it offers, and the ways out last. */
const turnOf = (key) => (/› (tab|button (Back|Close|Cancel)$)/.test(key) ? 2 : Number(!key.includes('› button')));
/** A control that doesn't always lead to the same place must not keep the walk going round. */
const MOST_PRESSES = 12;

export class Walk {
  /** For each control that has been pressed, how often, and what it last brought up. */
  pressed = new Map();

  note(key, keysAfter) {
    this.pressed.set(key, { times: (this.pressed.get(key)?.times ?? 0) + 1, keysAfter });
  }

  /** Of the `keys` on screen, one that is new, or else the one that leads to a new one soonest. */
  next(keys) {
    const firstSteps = new Map(keys.toSorted((a, b) => turnOf(a) - turnOf(b)).map((key) => [key, key]));
    for (const [key, firstStep] of firstSteps) {
      const known = this.pressed.get(key);
      if (!known) return firstStep;
      if (known.times >= MOST_PRESSES) continue;
      for (const later of known.keysAfter) if (!firstSteps.has(later)) firstSteps.set(later, firstStep);
    }
    return undefined;
  }
}
