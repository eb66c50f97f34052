import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Meeting } from '../../types/meeting';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SwipeableCardProps {
  meeting: Meeting;
  onDelete: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A meeting's card, which a swipe to the left moves aside to reveal Delete. */
export function SwipeableCard({
  meeting,
  onDelete,
  style,
  children,
}: SwipeableCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles an open row for another meeting.
  const [isOpen, setIsOpen] = useRecyclingState(false, [meeting.id]);
  useEffect(() => swipeableRef.current?.reset(), [meeting.id]);

  const renderDeleteAction = (): ReactNode => (
    <View aria-hidden={!isOpen} style={styles.actions}>
      <Touchable
        aria-label={t('meetings.deletion.button', { title: meeting.title })}
        onPress={() => {
          swipeableRef.current?.close();
          onDelete();
        }}
        style={styles.deleteAction}
      >
        <Icon name="trash-outline" size={22} color="onError" />
        <AppText variant="caption" weight="semibold" color="onError" maxFontSizeMultiplier={1.5}>
          {t('common.delete')}
        </AppText>
      </Touchable>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.row}
    >
      <Card style={[styles.card, isOpen && styles.openCard, style]}>{children}</Card>
    </Swipeable>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { marginBottom: spacing.md, overflow: 'visible' },
    card: { marginHorizontal: spacing.lg, padding: 0 },
    // The end of a swipe, or the tap that closes the row, must not open the meeting.
    openCard: { pointerEvents: 'none' },
    actions: { paddingRight: spacing.lg },
    deleteAction: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      width: 84,
      borderRadius: radii.card,
      backgroundColor: colors.error,
    },
  });
