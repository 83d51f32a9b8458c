/**
 * Runs in the page. React tells its developer tools of each commit, in a production build too, and
 * an element whose component ran again has new props.
 */
function listenToReact() {
  const redrawn = (window.redrawn = []);
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject() {
      return 1;
    },
    onCommitFiberRoot(_id, root) {
      const fibers = [root.current];
      for (const fiber of fibers) {
        const isChanged = fiber.alternate?.memoizedProps !== fiber.memoizedProps;
        if (fiber.stateNode instanceof Element && isChanged) redrawn.push(fiber.stateNode);
        if (fiber.alternate?.child === fiber.child) continue;
        for (let child = fiber.child; child; child = child.sibling) fibers.push(child);
      }
    },
  };
}

/** Takes effect from the page's next load. */
export const watchRedraws = (page) => page.addInitScript(listenToReact);

/** The texts that React drew again, changed or not, while `act` ran. */
export async function textsRedrawn(page, act) {
  await page.evaluate(() => void (window.redrawn.length = 0));
  await act();
  return page.evaluate(() =>
    [...new Set(window.redrawn)]
      .filter((element) => element.isConnected && element.firstChild instanceof Text)
      .map((element) => element.textContent),
  );
}
