/** Runs in the page. Describes each visible control that lacks a role, a name or `minSize`. */
export function findControlViolations(minSize: number): string[] {
  // react-native-web gives every Pressable a tabindex.
  const controls = document.querySelectorAll<HTMLElement>("[tabindex], input, textarea");
  return [...controls]
    .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
    .flatMap((control) => {
      const name = control.ariaLabel || control.innerText.trim();
      const hitSlop = Number(control.dataset.hitSlop ?? 0);
      const width = control.offsetWidth + 2 * hitSlop;
      const height = control.offsetHeight + 2 * hitSlop;

      const violations = [];
      if (!control.matches("[role], input, textarea")) violations.push(`"${name}" has no role`);
      if (!name) violations.push(`${control.outerHTML.slice(0, 200)} has no name`);
      if (Math.min(width, height) < minSize) violations.push(`"${name}" is ${width} × ${height}`);
      return violations;
    });
}
