import { z } from 'zod/v4';

export const entitlementSchema = z.object({
  lifetimePro: z.boolean(),
  freeFullInterviewUsed: z.boolean(),
  transactionId: z.string().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const DEFAULT_ENTITLEMENT: Entitlement = {
  lifetimePro: false,
  freeFullInterviewUsed: false,
  transactionId: null,
};

export type FullInterviewAccess = 'unlocked' | 'free' | 'locked';

export function getFullInterviewAccess(entitlement: Entitlement): FullInterviewAccess {
  if (entitlement.lifetimePro) {
    return 'unlocked';
  }
  return entitlement.freeFullInterviewUsed ? 'locked' : 'free';
}
