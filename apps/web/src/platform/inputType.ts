/** Keeps the type of the latest input in the root element's `data-input-type`, for `page.css`. */
export function trackInputType(): void {
  const { dataset } = document.documentElement;
  const options = { capture: true };
  window.addEventListener('pointerdown', event => (dataset.inputType = event.pointerType), options);
  window.addEventListener('keydown', () => (dataset.inputType = 'keyboard'), options);
}
