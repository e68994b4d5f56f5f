import type { Addresses, SampleStudent } from './student';

/** The server that is being filled, and what no student can make it do. */
export interface Host extends Addresses {
  /** Sets its clock. */
  travelTo(date: Date): void;
  /** Runs its queued jobs. */
  settle(): Promise<void>;
  /** As an admin would. */
  suspend(email: string, reason: string): Promise<void>;
}

export interface Stage extends Host {
  demo: SampleStudent;
  classmates: SampleStudent[];
  now: Date;
}
