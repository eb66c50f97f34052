import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { LANGUAGE_NAMES, type Lang } from '../../types/language';
import { InlineMessage } from '../common/InlineMessage';
import { LANGUAGE_OPTIONS } from '../common/languageOptions';
import { SectionLabel } from '../common/SectionLabel';
import { SegmentedControl } from '../common/SegmentedControl';

interface LanguageFieldProps {
  label: string;
  value: Lang;
  /** Shown beside the label, so that the options do not move between two taps. */
  error?: string | null;
  onChange: (lang: Lang) => void;
}

export function LanguageField({ label, value, error, onChange }: LanguageFieldProps): ReactNode {
  const { device } = useServices();
  // Neither VoiceOver nor TalkBack reads a radio group's name, so each option repeats it.
  const options = LANGUAGE_OPTIONS.map((option) => ({
    ...option,
    accessibilityLabel: `${label} ${LANGUAGE_NAMES[option.value]}`,
  }));

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <SectionLabel aria-hidden>{label}</SectionLabel>
        {error ? <InlineMessage message={error} style={styles.error} /> : null}
      </View>
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={value}
        onChange={(lang) => {
          device.playHaptic('selection');
          onChange(lang);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  error: { flexShrink: 1, gap: 4 },
});
