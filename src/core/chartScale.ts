export interface ChartScale {
  stepValue: number;
  positiveStepCount: number;
  negativeStepCount: number;
}

const MAX_STEP_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

/** Returns an axis of round, whole steps that includes zero and all of `values`. */
export function getChartScale(values: readonly number[]): ChartScale {
  const maxValue = Math.max(1, ...values);
  const minValue = Math.min(0, ...values);
  const minStep = Math.max(1, (maxValue - minValue) / MAX_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const stepValue =
    magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  return {
    stepValue,
    positiveStepCount: Math.ceil(maxValue / stepValue),
    negativeStepCount: Math.ceil(Math.abs(minValue) / stepValue),
  };
}

/** Returns the values of the axis labels in ascending order. */
export function listAxisValues({ stepValue, positiveStepCount, negativeStepCount }: ChartScale): number[] {
  return Array.from(
    { length: negativeStepCount + positiveStepCount + 1 },
    (_, index) => (index - negativeStepCount) * stepValue,
  );
}
