/** What a classmate and a student of another campus get when they name the record. `null`: they may. */
export const PRIVATE = { classmate: 404, outsider: 404 };
export const CAMPUS_WIDE = { classmate: null, outsider: 404 };
export const NO_EFFECT = { classmate: 204, outsider: 204 };

export const ofOrder = ({ order }) => ({ id: order.id, others: PRIVATE });
export const ofListing = ({ listing }) => ({ id: listing.id, others: CAMPUS_WIDE });
export const plain = () => ({});
