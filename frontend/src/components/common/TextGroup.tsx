import type { ComponentPropsWithRef, ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguageTag } from '../../hooks/useLanguageTag';

/** A view that a screen reader reads as one element. */
export function TextGroup(viewProps: ComponentPropsWithRef<typeof View>): ReactNode {
  return <View accessible accessibilityLanguage={useLanguageTag()} {...viewProps} />;
}
