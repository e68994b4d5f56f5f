import { CATEGORIES, CATEGORY_LABELS } from '@campus-market/core/listing-labels';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { activeFilters } from '@/parts/criteria';
import { Chip } from '@/ui/chip';
import { space } from '@/ui/theme';
import type { Browse } from './use-browse';

function Strip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/** The categories, and under them whatever filters are on. */
export function FilterChips({
  browse: { criteria, change },
  children,
}: {
  browse: Browse;
  children?: ReactNode;
}): ReactElement {
  const filters = activeFilters(criteria);
  return (
    <>
      <Strip>
        {[undefined, ...CATEGORIES].map((category) => (
          <Chip
            key={category ?? 'all'}
            label={category ? CATEGORY_LABELS[category] : 'All'}
            selected={category === criteria.category}
            onPress={() => change({ category })}
          />
        ))}
        {children}
      </Strip>
      {filters.length > 0 && (
        <Strip>
          {filters.map(({ label, removal }) => (
            <Chip key={label} label={label} removable onPress={() => change(removal)} />
          ))}
        </Strip>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: space.gutter, paddingBottom: space.xs },
});
