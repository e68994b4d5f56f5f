import { ApiError } from '../platform/http/errors';
import type { Student } from '../platform/http/route';

/** Guards new listings and checkouts. Open orders can always be finished. */
export function assertMayTrade(student: Student): void {
  if (!student.campusActive) {
    throw new ApiError(
      422,
      'campus_not_live',
      "Your campus isn't live, so nothing new can be listed or bought.",
    );
  }
  if (student.suspended) {
    throw new ApiError(
      422,
      'account_suspended',
      'Your account is suspended. You can still finish open orders.',
    );
  }
}
