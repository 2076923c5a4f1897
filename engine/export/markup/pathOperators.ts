import { numbers } from '../drawing';

/** SVG path data of absolute M, L, Q, C and Z as PDF operators. PDF has cubic curves only. */
export function pathOperators(path: string) {
  const operators: string[] = [];
  let [x, y] = [0, 0];
  for (const [, command, operands] of path.matchAll(/([MLQCZ])([^MLQCZ]*)/g)) {
    if (command === 'Z') {
      operators.push('h');
      continue;
    }
    const values = operands
      .trim()
      .split(/[\s,]+/)
      .map(Number);
    if (command === 'Q') {
      const [controlX, controlY, endX, endY] = values;
      const towards = (from: number, control: number) => from + (2 * (control - from)) / 3;
      const controls = [towards(x, controlX), towards(y, controlY), towards(endX, controlX), towards(endY, controlY)];
      operators.push(`${numbers(...controls, endX, endY)} c`);
    } else {
      operators.push(`${numbers(...values)} ${command.toLowerCase()}`);
    }
    [x, y] = values.slice(-2);
  }
  return operators.join('\n');
}
