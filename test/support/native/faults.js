/** Makes a chosen step of the fake disk and database fail, to test what a failure leaves behind. */
let shouldFail = null;

module.exports = {
  /** `test` hears of every step by name, and fails it by returning true. Null ends the faults. */
  failWhen(test) {
    shouldFail = test;
  },
  step(name) {
    if (shouldFail?.(name)) throw new Error(`Planted failure at: ${name}`);
  },
};
