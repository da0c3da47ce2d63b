import {z} from 'zod';

import type {Client} from 'src/storage/profile';
import {validationText} from 'src/text/validation';

/** The two units of a limit; the large one is 1,000 times the small one. */
export type LimitScale = {
  smallUnit: string;
  largeUnit: string;
  /** Bits per second or bytes in one small unit. */
  smallUnitSize: number;
  /** In small units. */
  minAmount: number;
};

export const SPEED_SCALE: LimitScale = {
  smallUnit: 'kbps',
  largeUnit: 'Mbps',
  smallUnitSize: 1e3,
  minAmount: 100,
};
export const DATA_SCALE: LimitScale = {
  smallUnit: 'MB',
  largeUnit: 'GB',
  smallUnitSize: 1e6,
  minAmount: 1,
};

const UNIT_RATIO = 1000;
const MAX_LARGE_AMOUNT = 1000;

const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,500" is fifteen hundred in some countries and one and a half in others. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

const limitFieldSchema = z.object({
  isEnabled: z.boolean(),
  amount: z.string(),
  unit: z.enum(['small', 'large']),
});

export type LimitField = z.infer<typeof limitFieldSchema>;

function parseLimit(
  field: LimitField,
  scale: LimitScale,
  context: z.RefinementCtx,
): number | undefined {
  const reject = (message: string): never => {
    context.addIssue({code: 'custom', path: ['amount'], message});
    return z.NEVER;
  };
  if (!field.isEnabled) {
    return undefined;
  }
  const text = field.amount.normalize('NFKC').trim();
  if (!DECIMAL_NUMBER.test(text)) {
    return reject(validationText.amountInvalid);
  }
  if (AMBIGUOUS_NUMBER.test(text)) {
    const digits = text.replace(/[.,]/, '');
    return reject(validationText.amountAmbiguous(text, digits));
  }
  const typedAmount = Number(text.replace(',', '.'));
  const amount =
    field.unit === 'large' ? typedAmount * UNIT_RATIO : typedAmount;
  if (amount < scale.minAmount || amount > MAX_LARGE_AMOUNT * UNIT_RATIO) {
    return reject(
      validationText.amountOutOfRange(
        `${scale.minAmount} ${scale.smallUnit}`,
        `${MAX_LARGE_AMOUNT} ${scale.largeUnit}`,
      ),
    );
  }
  // Two decimals at most, so that the saved amount is never ambiguous text.
  return Math.round(Number(amount.toFixed(2)) * scale.smallUnitSize);
}

export const limitsFormSchema = z.object({
  speedLimitBitsPerSecond: limitFieldSchema.transform((field, context) =>
    parseLimit(field, SPEED_SCALE, context),
  ),
  dataLimitBytes: limitFieldSchema.transform((field, context) =>
    parseLimit(field, DATA_SCALE, context),
  ),
});

export type LimitsForm = z.input<typeof limitsFormSchema>;

/** Uses the large unit when the amount needs at most two decimals in it. */
function toLimitField(
  limit: number | undefined,
  scale: LimitScale,
): LimitField {
  if (limit === undefined) {
    return {isEnabled: false, amount: '', unit: 'large'};
  }
  const amount = limit / scale.smallUnitSize;
  return amount >= UNIT_RATIO && amount % 10 === 0
    ? {isEnabled: true, amount: String(amount / UNIT_RATIO), unit: 'large'}
    : {isEnabled: true, amount: String(amount), unit: 'small'};
}

export function toLimitsForm(
  client: Pick<Client, keyof LimitsForm>,
): LimitsForm {
  return {
    speedLimitBitsPerSecond: toLimitField(
      client.speedLimitBitsPerSecond,
      SPEED_SCALE,
    ),
    dataLimitBytes: toLimitField(client.dataLimitBytes, DATA_SCALE),
  };
}

/** Formats a limit exactly as its form shows it: "1.5 GB". */
export function formatLimit(limit: number, scale: LimitScale): string {
  const {amount, unit} = toLimitField(limit, scale);
  return `${amount} ${unit === 'large' ? scale.largeUnit : scale.smallUnit}`;
}
