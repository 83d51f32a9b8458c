/** Rejects if `pending` has not settled in time. The work itself is not stopped. */
export const withinTime = <Result>(milliseconds: number, pending: Promise<Result>) =>
  new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer in time.')), milliseconds).unref();
    pending.then(resolve, reject).finally(() => clearTimeout(timer));
  });
