import type { Page } from 'playwright-core';

/** Describes each visible control that lacks a role or a label, or is too small for a thumb. */
export function listControlFaults(page: Page): Promise<string[]> {
  return page.locator('[tabindex="0"], input, textarea').evaluateAll((controls: HTMLElement[]) =>
    controls
      .filter((control) => control.offsetParent !== null && !control.closest('[aria-hidden="true"]'))
      .flatMap((control) => {
        const role = control.role ?? (control.matches('input, textarea, button, a') ? control.tagName : null);
        const label = control.ariaLabel ?? control.innerText.trim();
        // A segment's hitSlop, which a browser ignores, adds 8 points.
        const minSize = role === 'tab' ? 36 : 44;
        const isTooSmall =
          Math.min(control.offsetWidth, control.offsetHeight) < minSize && control.tagName !== 'INPUT';
        const faults = [!role && 'no role', !label && 'no label', isTooSmall && 'too small'].filter(Boolean);
        return faults.length > 0 ? `${role} "${label.slice(0, 40)}": ${faults.join(', ')}` : [];
      }),
  );
}
