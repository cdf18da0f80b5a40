const Sequencer = require("@jest/test-sequencer").default;

const isLogicTest = (test) => test.context.config.displayName.name === "logic";

/**
 * With an empty cache, every worker would start by compiling the whole app. In this order one does,
 * while the others run the logic tests.
 */
module.exports = class TestSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const appTests = sortedTests.filter((test) => !isLogicTest(test));
    return [...appTests.slice(0, 1), ...sortedTests.filter(isLogicTest), ...appTests.slice(1)];
  }
};
