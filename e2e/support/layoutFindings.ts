/**
 * Lists controls with no name or a touch target under 44 points, and text that its container clips.
 * It runs in the page, so it can use nothing from outside its own body.
 */
export function listLayoutFindings(): string[] {
  const MIN_TARGET_SIZE = 43.5;
  const TOLERANCE = 2;
  const CONTROL_ROLES = ['button', 'link', 'tab', 'switch', 'radio', 'checkbox', 'menuitem'];

  const isShown = (element: Element): boolean =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const getName = (element: Element): string =>
    (element.ariaLabel ?? element.textContent).trim().slice(0, 40);
  const isInsideText = (element: Element): boolean => Boolean(element.parentElement?.closest('[dir=auto]'));

  function checkControl(control: Element): string | undefined {
    const { width, height } = control.getBoundingClientRect();
    if (getName(control) === '') return `unnamed ${control.role}`;
    if (isInsideText(control) || Math.min(width, height) >= MIN_TARGET_SIZE) return undefined;
    return `target of ${Math.round(width)}×${Math.round(height)}: ${getName(control)}`;
  }

  function checkText(text: Element): string | undefined {
    const box = text.getBoundingClientRect();
    for (let ancestor = text.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX } = getComputedStyle(ancestor);
      if (overflowX === 'visible') continue;
      const bounds = ancestor.getBoundingClientRect();
      const isOutside = box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE;
      const isPartlyInside = box.right > bounds.left && box.left < bounds.right;
      return overflowX === 'hidden' && isOutside && isPartlyInside
        ? `clipped text: ${getName(text)}`
        : undefined;
    }
    return undefined;
  }

  const controls = [
    ...document.querySelectorAll(CONTROL_ROLES.map((role) => `[role=${role}]`).join()),
  ].filter(isShown);
  const texts = [...document.querySelectorAll('[dir=auto]')].filter(isShown);
  return [...new Set([...controls.map(checkControl), ...texts.map(checkText)])].filter(
    (finding) => finding !== undefined,
  );
}
