type ChartArea = {
  width: number;
  /** The y coordinates of `maxValue` and of zero. */
  top: number;
  bottom: number;
  maxValue: number;
};

/**
 * Returns an SVG path through two or more evenly spaced values. Each value is
 * the control point of a curve, so the line never leaves the area.
 */
export function createLinePath(
  values: number[],
  {width, top, bottom, maxValue}: ChartArea,
): string {
  const points = values.map((value, index) => ({
    x: (index / (values.length - 1)) * width,
    y: bottom - (value / maxValue) * (bottom - top),
  }));
  const formatPoint = (x: number, y: number): string =>
    `${x.toFixed(1)},${y.toFixed(1)}`;

  return points
    .map(({x, y}, index) => {
      const next = points[index + 1];
      if (index === 0 || next === undefined) {
        return `${index === 0 ? 'M' : 'L'}${formatPoint(x, y)}`;
      }
      const midpoint = formatPoint((x + next.x) / 2, (y + next.y) / 2);
      return `Q${formatPoint(x, y)} ${midpoint}`;
    })
    .join('');
}
