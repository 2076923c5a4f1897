/** Rising page numbers as "1–3, 7". */
export function pageRanges(numbers: readonly number[]) {
  const runs: number[][] = [];
  numbers.forEach((number, i) => {
    if (number === numbers[i - 1] + 1) runs[runs.length - 1][1] = number;
    else runs.push([number]);
  });
  return runs.map((run) => run.join('–')).join(', ');
}
