export const quantile = (values: ArrayLike<number>, share: number) =>
  Float64Array.from(values).sort()[Math.round(share * (values.length - 1))] ?? 0;

export const median = (values: ArrayLike<number>) => quantile(values, 0.5);
