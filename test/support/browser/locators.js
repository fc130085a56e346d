// `scope` is a page or a locator.
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const getRow = (scope, title) => scope.getByRole('button', { name: title });
