/** The mouth shapes. The artwork has a `viseme-*` group for each. */
export const VISEMES = ['rest', 'mbp', 'fv', 'aa', 'eh', 'ee', 'oh', 'oo'] as const;
export type Viseme = (typeof VISEMES)[number];

/** The steps are integers, so that frames share poses and each pose is rasterized once. */
export interface OfficerPose {
  viseme: Viseme;
  isBlinking: boolean;
  /** Rotates the head; positive is clockwise. */
  tiltStep: number;
  /** Lowers the head and raises the eyebrows. */
  nodStep: number;
}

export const RESTING_POSE: OfficerPose = {
  viseme: 'rest',
  isBlinking: false,
  tiltStep: 0,
  nodStep: 0,
};
