// Loaded into each server of a storm. All share one clock, which runs fast, so that offers lapse
// and leases run out while processes are dying.
const start = Number(process.env.CLOCK_START);
const speed = Number(process.env.CLOCK_SPEED);
const trueNow = Date.now;

Date.now = () => start + (trueNow() - start) * speed;
globalThis.Date = new Proxy(Date, {
  construct: (TrueDate, given) => new TrueDate(...(given.length > 0 ? given : [Date.now()])),
});
