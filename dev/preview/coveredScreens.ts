/**
 * In a browser the navigator hides a covered screen with `display: none`. A list on it then measures every
 * row as zero and renders them all. This keeps the screen's layout, as a phone does.
 */
export function keepCoveredScreensLaidOut(): void {
  const textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
