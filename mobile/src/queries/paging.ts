interface ByCursor {
  initialPageParam: string | undefined;
  getNextPageParam: (page: { nextCursor: string | null }) => string | null;
}

/** The paging of every list that the server gives. */
export const BY_CURSOR: ByCursor = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
};
