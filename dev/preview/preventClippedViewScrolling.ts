/**
 * A browser scrolls even an `overflow: hidden` element to reveal a focused input, which displaces
 * a sheet that is still sliding in. A phone never does.
 */
export function preventClippedViewScrolling(): void {
  document.addEventListener(
    "scroll",
    ({ target }) => {
      if (target instanceof Element && getComputedStyle(target).overflowY === "hidden") {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
