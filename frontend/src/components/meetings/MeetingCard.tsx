import { useRecyclingState } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { MeetingDetailParams } from '../../navigation/types';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Meeting } from '../../types/meeting';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { MeetingOverview } from './MeetingOverview';

export interface MeetingCardProps {
  meeting: Meeting;
  onOpen: (params: MeetingDetailParams) => void;
  onDelete: (meeting: Meeting) => void;
}

interface ExtensionProps {
  style?: StyleProp<ViewStyle>;
  /** Shown beneath the overview. */
  children?: ReactNode;
}

/** A meeting in the list. A swipe to the left moves it aside to reveal Delete. */
export const MeetingCard = memo(function MeetingCard({
  meeting,
  onOpen,
  onDelete,
  style,
  children,
}: MeetingCardProps & ExtensionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list recycles a swiped row for another meeting.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [meeting.id]);
  useEffect(() => swipeableRef.current?.reset(), [meeting.id]);

  const renderDeleteAction = (): ReactNode => (
    <View aria-hidden={!isSwiped} style={styles.actions}>
      <Touchable
        aria-label={t('meetings.deletion.button', { title: meeting.title })}
        onPress={() => {
          swipeableRef.current?.close();
          onDelete(meeting);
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
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      containerStyle={styles.row}
    >
      <Card style={[styles.card, style]}>
        <MeetingOverview
          meeting={meeting}
          // The end of a swipe, or the tap that closes the row, must not open the meeting.
          isDisabled={isSwiped}
          onOpen={() => onOpen({ meetingId: meeting.id })}
          onDelete={() => onDelete(meeting)}
        />
        {children}
      </Card>
    </Swipeable>
  );
});

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { marginBottom: spacing.md, overflow: 'visible' },
    card: { marginHorizontal: spacing.lg, padding: 0 },
    // Inset by 1, or the button's colour shows at the card's anti-aliased corners.
    actions: { paddingVertical: 1, paddingRight: spacing.lg + 1 },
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
