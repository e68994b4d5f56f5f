import type { ReactElement } from 'react';
import { useAreas } from '@/queries/search';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { Field } from '@/ui/field';

interface AreaFieldProps {
  area: string | undefined;
  onChange: (area: string | undefined) => void;
}

/** Offers the areas where there is something to pick up. */
export function AreaField({ area: chosen, onChange }: AreaFieldProps): ReactElement | null {
  const areas = [...new Set([undefined, ...useAreas(), chosen])];
  if (areas.length === 1) return null;
  return (
    <Field label="Pick up in">
      <ChipRow>
        {areas.map((area) => (
          <Chip
            key={area ?? ''}
            label={area ?? 'Anywhere'}
            selected={area === chosen}
            onPress={() => onChange(area)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
