/** A scene that is reached by tapping each of these in turn. */
export const tapping =
  (...names) =>
  ({ app }) =>
    app.tap(...names);
