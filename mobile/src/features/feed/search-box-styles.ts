import { radius, space, themedStyles, TOUCH_TARGET } from '@/ui/theme';

export const SEARCH_HINT = 'Search items, courses, ISBNs';

/** The feed's search box opens the real one, so the two look the same. */
export const useSearchBoxStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: 6,
  },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET + 2,
    paddingLeft: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
}));
