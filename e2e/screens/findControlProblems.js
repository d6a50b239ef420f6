/** Runs in the page. Describes each visible control that is under `minimumSize`, or that the keyboard cannot reach. */
export function findControlProblems(minimumSize) {
  const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
  const selector = ['input', 'textarea', ...ROLES.map((role) => `[role=${role}]`)].join();

  function findProblem(control) {
    const { width, height } = control.getBoundingClientRect();
    // WCAG exempts a link inside a sentence, and a chart's bar that another control can stand in for.
    const isExempt = getComputedStyle(control).display === 'inline' || control.closest('[role=figure]');
    if (!isExempt && Math.round(Math.min(width, height)) < minimumSize)
      return `is ${Math.round(width)} by ${Math.round(height)}`;
    return control.tabIndex < 0 && control.ariaDisabled !== 'true' ? 'is not focusable' : null;
  }

  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }) && findProblem(control))
    .map((control) => `"${control.ariaLabel ?? control.textContent}" ${findProblem(control)}`);
}
