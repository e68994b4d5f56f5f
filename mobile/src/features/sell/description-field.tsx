import type { Category } from '@campus-market/core/listing-labels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { FormInput } from '@/ui/form-input';
import { space } from '@/ui/theme';
import type { ListingForm } from './use-listing-form';

/** With its full stop, each is long enough to be the whole description. */
const PHRASES: Record<Category | '', string[]> = {
  '': [],
  books: ['No highlighting', 'Some notes inside', 'Cover shows wear', 'No access code'],
  clothing: ['Never worn', 'Worn twice', 'No stains or holes', 'Fits true to size', 'Light wear'],
  furniture: ['Sturdy and clean', 'A few scratches', 'Comes apart', 'Fits in a car'],
};

function toggled(description: string, sentence: string): string {
  if (description.includes(sentence))
    return description.replace(`${sentence} `, '').replace(sentence, '').trim();
  const ended = description.trim().replace(/[\p{L}\p{N}]$/u, '$&.');
  return `${ended} ${sentence}`.trim();
}

export function DescriptionField({
  form,
  values: { category, description },
  fill,
}: ListingForm): ReactElement {
  return (
    <View style={styles.field}>
      <FormInput
        control={form.control}
        name="description"
        label="Description"
        placeholder="Any marks, notes or missing parts?"
        multiline
        style={styles.input}
      />
      <ChipRow>
        {PHRASES[category].map((phrase) => (
          <Chip
            key={phrase}
            label={phrase}
            selected={description.includes(`${phrase}.`)}
            onPress={() => fill({ description: toggled(description, `${phrase}.`) })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { minHeight: 84 },
});
