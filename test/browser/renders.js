/** An init script. It counts React's `commits`, and keeps the texts of the `renderedRows` of quotes. */
export function watchRenders() {
  /** React's flag on a component whose function ran. */
  const PERFORMED_WORK = 1;

  function visit(fiber, row = fiber.memoizedProps?.quote?.text) {
    if (row && fiber.flags & PERFORMED_WORK) window.renderedRows.add(row);
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child, row);
  }

  window.commits = 0;
  window.renderedRows = new Set();
  // React reports each commit to this hook, in a production build too.
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_, root) {
      window.commits += 1;
      visit(root.current);
    },
  };
}
