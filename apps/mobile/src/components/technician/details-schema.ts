import { amountToText, type MoneyStyle, typedAmount } from '@repair/contract/money';
import {
  DEFAULT_RADIUS_KM,
  MAX_RADIUS_KM,
  type Technician,
  technicianDetails,
} from '@repair/contract/technicians';
import { z } from 'zod';

const { radiusKm, insuranceExpiry } = technicianDetails.shape;

/** "25" or "25 km". Null for anything that the server would refuse. */
export const readRadius = (typed: string) =>
  radiusKm.safeParse(Number(typed.replace(/km\s*$/i, ''))).data ?? null;

/** The contract's rules, for fields that are typed as text. */
export const detailsSchema = (money: MoneyStyle) =>
  technicianDetails.extend({
    insuranceExpiry: z.string().min(1).pipe(insuranceExpiry),
    radiusKm: z
      .string()
      .transform((typed) => readRadius(typed) ?? 0)
      .refine(Boolean, { params: { key: 'technician:form.radius_range', most: MAX_RADIUS_KM } }),
    callOutFeeMinor: typedAmount(money),
    hourlyRateMinor: typedAmount(money),
  });

export function detailsAsTyped(technician: Technician | null, money: MoneyStyle) {
  // Starting from what is in force would undo a change that is waiting for support.
  const credentials = technician?.pendingChange ?? technician;
  const amount = (minor: number | null = null) =>
    minor === null ? '' : amountToText(minor, money);
  return {
    businessName: technician?.businessName ?? '',
    licenceNo: credentials?.licenceNo ?? '',
    insuranceExpiry: credentials?.insuranceExpiry ?? '',
    categories: credentials?.categories ?? [],
    radiusKm: String(technician?.radiusKm ?? DEFAULT_RADIUS_KM),
    callOutFeeMinor: amount(technician?.callOutFeeMinor),
    hourlyRateMinor: amount(technician?.hourlyRateMinor),
  };
}
