export type IdentityVerdict =
  /** `personRef` is the same for the BVN and the NIN of one person. */
  | { status: 'matched'; legalName: string; personRef: string }
  | { status: 'mismatched' }
  | { status: 'pending' };

/** The BVN and NIN registries. A call that gets no clear answer rejects: that is not a mismatch. */
export interface IdentityRegistry {
  check(request: {
    reference: string;
    kind: 'bvn' | 'nin';
    number: string;
    dateOfBirth: string;
  }): Promise<IdentityVerdict>;
  /** For a pending check whose webhook was lost. Null if the registry never saw it. */
  findCheck(reference: string): Promise<IdentityVerdict | null>;
}
