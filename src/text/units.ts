export type Measurement = {value: string; unit: string};

type Unit = {symbol: string; size: number; maxDecimalCount: number};

// Units are decimal, as on a data plan. Each list starts with its smallest unit.
const RATE_UNITS: [Unit, ...Unit[]] = [
  {symbol: 'kbps', size: 1e3, maxDecimalCount: 0},
  {symbol: 'Mbps', size: 1e6, maxDecimalCount: 1},
  {symbol: 'Gbps', size: 1e9, maxDecimalCount: 2},
];
const BYTE_UNITS: [Unit, ...Unit[]] = [
  {symbol: 'kB', size: 1e3, maxDecimalCount: 0},
  {symbol: 'MB', size: 1e6, maxDecimalCount: 1},
  {symbol: 'GB', size: 1e9, maxDecimalCount: 2},
  {symbol: 'TB', size: 1e12, maxDecimalCount: 2},
];

const SIGNIFICANT_DIGIT_COUNT = 3;

function toMeasurement(amount: number, units: [Unit, ...Unit[]]): Measurement {
  // Rounding comes first, so that 999,900 reads 1.0 M and not 1000 k.
  const rounded = Number(amount.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  const unit = units.findLast(({size}) => rounded >= size) ?? units[0];
  const scaled = rounded / unit.size;
  const integerDigitCount = String(Math.trunc(scaled)).length;
  const decimalCount = Math.min(
    unit.maxDecimalCount,
    Math.max(0, SIGNIFICANT_DIGIT_COUNT - integerDigitCount),
  );
  return {value: scaled.toFixed(decimalCount), unit: unit.symbol};
}

export function splitRate(bytesPerSecond: number): Measurement {
  return toMeasurement(bytesPerSecond * 8, RATE_UNITS);
}

/** Formats bytes per second as bits per second: "48.2 Mbps". */
export function formatRate(bytesPerSecond: number): string {
  const {value, unit} = splitRate(bytesPerSecond);
  return `${value} ${unit}`;
}

export function formatBytes(byteCount: number): string {
  const {value, unit} = toMeasurement(byteCount, BYTE_UNITS);
  return `${value} ${unit}`;
}
