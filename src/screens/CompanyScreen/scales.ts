type Interval = readonly [number, number];

const STEP_FACTORS = [1, 2, 5];
const MIN_TICK_STEP = 0.01;
const TARGET_STEP_COUNT = 3;

/** Maps `domain` linearly onto `range`. A domain of one value maps to the middle. */
export function createScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): (value: number) => number {
  const span = domainEnd - domainStart;
  return value => {
    const fraction = span === 0 ? 0.5 : (value - domainStart) / span;
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}

export function getExtent(values: number[]): Interval {
  return [Math.min(...values), Math.max(...values)];
}

/** Ascending round values that enclose `values`, which may be negative or all equal. */
export function listTicks(values: number[]): number[] {
  const [minimum, maximum] = getExtent(values);
  // Labels have three significant digits, so a smaller step would repeat them.
  const minStep = Math.max(
    (maximum - minimum) / TARGET_STEP_COUNT,
    Math.abs(maximum) / 100,
    MIN_TICK_STEP,
  );
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude *
    (STEP_FACTORS.find(factor => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  const lastIndex = Math.max(Math.ceil(maximum / step), firstIndex + 1);
  return Array.from(
    {length: lastIndex - firstIndex + 1},
    (_, index) => (firstIndex + index) * step,
  );
}
