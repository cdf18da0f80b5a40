const OPERATIONS = ["addition", "subtraction", "multiplication"];
const MIN_FACTOR = 3;
const MAX_FACTOR = 12;
// Two-digit terms exclude problems such as 9 + 1, which a small child can solve by counting.
const MIN_TERM = 11;
const MAX_SUM = 99;

/**
 * Returns `{ operation, left, right, answer }`. The operation differs from that of
 * `previousProblem`, so no problem occurs twice in a row.
 */
export function createGateProblem(getRandomInteger, previousProblem) {
  const operations = OPERATIONS.filter((operation) => operation !== previousProblem?.operation);
  const operation = operations[getRandomInteger(0, operations.length - 1)];

  if (operation === "multiplication") {
    const left = getRandomInteger(MIN_FACTOR, MAX_FACTOR);
    const right = getRandomInteger(MIN_FACTOR, MAX_FACTOR);
    return { operation, left, right, answer: left * right };
  }

  const sum = getRandomInteger(2 * MIN_TERM, MAX_SUM);
  const right = getRandomInteger(MIN_TERM, sum - MIN_TERM);
  return operation === "addition"
    ? { operation, left: sum - right, right, answer: sum }
    : { operation, left: sum, right, answer: sum - right };
}
