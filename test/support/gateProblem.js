const OPERATIONS = {
  "+": (left, right) => left + right,
  "−": (left, right) => left - right,
  "×": (left, right) => left * right,
};

/** Returns the answer to `problemText` as the gate displays it, such as "7 × 8 =". */
export function solveProblemText(problemText) {
  const [left, operator, right] = problemText.split(" ");
  return OPERATIONS[operator](Number(left), Number(right));
}
