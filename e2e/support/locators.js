// Screens lower in the navigation stack stay in the page, hidden, so these match visible elements only.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getTab(scope, name) {
  return scope.getByRole('tab', { name });
}
