import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import type { LiveControls } from '../../hooks/useLiveControls';
import { useLiveSegments } from '../../hooks/useLiveSegments';
import type { RootScreenProps } from '../../navigation/types';
import { selectReaderLang } from '../../store/profile/selectors';
import { setFaceToFaceOpen } from '../../store/transcripts/thunks';
import type { Theme } from '../../styles/theme';
import { useStyles } from '../../styles/useTheme';
import type { Meeting } from '../../types/meeting';
import { insertGaps } from '../../utils/transcriptItems';
import { IconButton } from '../common/IconButton';
import { ConnectionStatus } from './ConnectionStatus';
import { FaceToFacePane } from './FaceToFacePane';
import { LiveBanners } from './LiveBanners';
import { LiveTimer } from './LiveTimer';

interface FaceToFaceViewProps {
  meeting: Meeting;
  controls: LiveControls;
  onClose: () => void;
}

/** For a phone that lies flat between two people. The near half is in the host's language. */
export function FaceToFaceView({ meeting, controls, onClose }: FaceToFaceViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootScreenProps<'Live'>['navigation']>();
  const readerLang = useAppSelector(selectReaderLang);
  const segments = useLiveSegments(meeting.id);
  const { sourceLang, targetLang, gaps } = meeting;
  const items = useMemo(() => insertGaps(segments, gaps).reverse(), [gaps, segments]);
  const [nearLang, farLang] =
    readerLang === targetLang ? [targetLang, sourceLang] : [sourceLang, targetLang];

  useBackButton(onClose);
  // On iOS, a swipe from the edge by either reader would otherwise leave the meeting's screen.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);
  useEffect(() => {
    dispatch(setFaceToFaceOpen(true));
    return () => void dispatch(setFaceToFaceOpen(false));
  }, [dispatch]);

  return (
    <View collapsable={false} onAccessibilityEscape={onClose} style={styles.view}>
      <View style={[styles.half, styles.farHalf, { paddingBottom: insets.top }]}>
        <FaceToFacePane items={items} lang={farLang} />
      </View>
      <View style={styles.bar}>
        <IconButton
          icon="close"
          accessibilityLabel={t('live.faceToFace.close')}
          onPress={onClose}
        />
        <View style={styles.timeAndStatus}>
          <LiveTimer variant="body" align="center" />
          <ConnectionStatus />
        </View>
        <IconButton
          icon={controls.isPaused ? 'play' : 'pause'}
          color={controls.isPaused ? 'primary' : 'text'}
          accessibilityLabel={t(controls.isPaused ? 'live.resume' : 'live.pause')}
          onPress={controls.togglePause}
        />
      </View>
      <LiveBanners isMicrophoneDenied={controls.isMicrophoneDenied} />
      <View style={[styles.half, { paddingBottom: insets.bottom }]}>
        <FaceToFacePane items={items} lang={nearLang} />
      </View>
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    view: { flex: 1, backgroundColor: colors.background },
    half: { flex: 1 },
    farHalf: { backgroundColor: colors.chip, transform: [{ rotate: '180deg' }] },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.card,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    timeAndStatus: { alignItems: 'center' },
  });
