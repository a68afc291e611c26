/**
 * Runs in the page, on the sheet or screen in front. Lists each control that
 * lacks a role or a name, or is under 44 px either way.
 */
export function controlFaults(): string[] {
  const CONTROLS =
    "a, button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]";
  const root = document.querySelector("[aria-modal=true]") ?? document.body;
  const faults: string[] = [];
  for (const element of root.querySelectorAll<HTMLElement>("*")) {
    const isControl = element.matches(CONTROLS);
    // A Pressable with no role is still focusable, and has a hand for a cursor.
    const isTappable =
      element.getAttribute("tabindex") === "0" &&
      getComputedStyle(element).cursor === "pointer";
    if ((!isControl && !isTappable) || !element.checkVisibility()) continue;
    const name = element.ariaLabel ?? element.innerText;
    const { width, height } = element.getBoundingClientRect();
    if (!isControl) faults.push(`no role: "${name}"`);
    if (!/[\p{L}\p{N}]/u.test(name))
      faults.push(`no name: ${element.outerHTML.slice(0, 200)}`);
    if (Math.min(width, height) < 43.95)
      faults.push(`${width} by ${height} px: "${name}"`);
  }
  return faults;
}
