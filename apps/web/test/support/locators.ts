// `scope` is a page or a locator. A string `name` must match exactly.

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTab(scope, name) {
  return scope.getByRole('tab', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getScreenTitle(scope, name) {
  return scope.getByRole('heading', { level: 1, name, exact: true });
}

// Covered screens stay in the document, so the locators below keep only what is visible.

export function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getItems(scope, testId) {
  return scope.getByTestId(testId).filter({ visible: true });
}

export function getMarkers(scope, kind) {
  return scope.locator(`.marker-${kind}`).filter({ visible: true });
}

export function getPin(scope, hotelName) {
  return scope.getByRole('application').getByRole('button', { name: hotelName });
}

/** The button of a hotel's row, in a list or in the preview. */
export function getHotelRow(scope, hotelName) {
  return getItems(scope, 'hotel-row').getByRole('button').filter({ hasText: hotelName });
}
