import { chatRoutes } from '@repair/contract/chat';
import { north } from '@repair/server/testing/world';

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

/** The parts that React drew again while `act` ran, by their text; `null` for any other part. */
async function partsRedrawn(page, parts, act) {
  await page.evaluate(() => void (window.redrawn.length = 0));
  await act();
  return page.evaluate((selector) => {
    const shown = window.redrawn.filter((element) => element.isConnected);
    const distinct = new Set(shown.map((element) => element.closest(selector)));
    return [...distinct].map((part) => part && part.textContent);
  }, parts);
}

let turn = 0;

/** On Tracking. Each call moves the technician to a new distance. */
export async function redrawnByPosition(page, technician) {
  const miles = (turn++ % 5) + 1;
  const parts = await partsRedrawn(page, '[data-testid=job-map], [data-testid=eta]', async () => {
    await technician.moveTo(north(miles * 1.609));
    await page.getByRole('img', { name: `the technician is ${miles} mi away` }).waitFor();
  });
  return { markerAndEta: parts.filter(Boolean).length, anythingElse: parts.includes(null) };
}

/** In an open thread. Gives the text of each bubble that was drawn. */
export async function redrawnByMessage(page, sender, threadId) {
  const body = `At door ${turn++}`;
  const parts = await partsRedrawn(page, '[data-testid=message]', async () => {
    await sender.call(chatRoutes.send, { params: { id: threadId }, body: { body } });
    await page.getByTestId('message').getByText(body).waitFor();
  });
  return parts.filter(Boolean);
}
