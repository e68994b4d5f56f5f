// Apart from the schemas, so that the app's first load needs no zod.
export const PAGE_SIZE = 20;
