import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useInterfaceLang } from '../../hooks/useInterfaceLang';
import type { ColorName } from '../../styles/colors';
import {
  BRAND_FONTS,
  SYSTEM_FONTS,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../../styles/typography';
import { useTheme } from '../../styles/useTheme';
import { LANGUAGE_TAGS, type Lang } from '../../types/language';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** The language of the text, when it is not the interface's. */
  lang?: Lang | null;
}

/** CJK punctuation, ideographs and full-width forms. The group keeps the runs in `split`'s result. */
const CHINESE_RUN = /([\u3000-\u303f\u3400-\u9fff\uff00-\uffef]+)/;

export function AppText({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  align,
  lang,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const interfaceLang = useInterfaceLang();
  const textLang = lang ?? interfaceLang;
  const { fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const isChinese = textLang === 'zh';

  return (
    <Text
      accessibilityLanguage={LANGUAGE_TAGS[textLang]}
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={[
        (isChinese ? SYSTEM_FONTS : BRAND_FONTS)[weight],
        { fontSize, lineHeight, color: colors[color], textAlign: align },
        style,
      ]}
    >
      {isChinese ? children : styleChineseRuns(children, weight)}
    </Text>
  );
}

/** Android draws fallback glyphs at regular weight, so Chinese in other text gets its own span. */
function styleChineseRuns(children: ReactNode, weight: FontWeight): ReactNode {
  if (weight === 'regular' || typeof children !== 'string' || !CHINESE_RUN.test(children)) {
    return children;
  }
  return children.split(CHINESE_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={SYSTEM_FONTS[weight]}>
        {run}
      </Text>
    ),
  );
}
