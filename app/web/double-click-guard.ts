/**
 * Screens change without a transition in browsers, so the second half of a double
 * click on "Next" would press whatever took its place, such as "Submit order".
 */
export function installDoubleClickGuard(): void {
  let previousControl: Element | null = null;

  document.addEventListener(
    "click",
    (event) => {
      const control = (event.target as Element).closest("[role]");
      if (event.detail === 2 && control !== previousControl)
        event.stopPropagation();
      previousControl = control;
    },
    { capture: true },
  );
}
